import type { ReactElement } from 'react';

import { CourierHomeScreen } from '@/components/courier/CourierHomeScreen';
import { HomeScreen } from '@/components/home/HomeScreen';
import { operatorPage } from '@/components/operator/operator-page';
import { OrdersScreen } from '@/components/orders/OrdersScreen';
import { useUser } from '@/stores/session';

const homes = { customer: HomeScreen, courier: CourierHomeScreen, operator: operatorPage('overview') };
const AllOrders = operatorPage('orders');

export function RoleHome(): ReactElement {
  const Home = homes[useUser()?.role ?? 'customer'];
  return <Home />;
}

export function RoleOrders(): ReactElement {
  return useUser()?.role === 'operator' ? <AllOrders /> : <OrdersScreen />;
}
