import { lazy, Suspense, type ReactElement } from 'react';

import { HomeScreen } from '@/components/home/HomeScreen';
import { operatorPage } from '@/components/operator/operator-page';
import { Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useUser } from '@/stores/session';

const homes = {
  customer: HomeScreen,
  courier: lazy(async () => ({
    default: (await import('@/components/courier/CourierHomeScreen')).CourierHomeScreen,
  })),
  operator: operatorPage('overview'),
};

export function RoleHome(): ReactElement {
  const Home = homes[useUser()?.role ?? 'customer'];
  const loading = (
    <Screen>
      <SkeletonRows />
    </Screen>
  );
  return (
    <Suspense fallback={loading}>
      <Home />
    </Suspense>
  );
}
