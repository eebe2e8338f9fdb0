export { RoleOrders as default } from '@/components/shell/role-tabs';
