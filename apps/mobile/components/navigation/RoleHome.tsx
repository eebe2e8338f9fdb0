import type { ReactElement } from 'react';

import { CourierHomeScreen } from '@/components/courier/CourierHomeScreen';
import { HomeScreen } from '@/components/home/HomeScreen';
import { operatorPage } from '@/components/operator/operator-page';
import { useUser } from '@/stores/session';

const homes = { customer: HomeScreen, courier: CourierHomeScreen, operator: operatorPage('overview') };

export function RoleHome(): ReactElement {
  const Home = homes[useUser()?.role ?? 'customer'];
  return <Home />;
}
