export { RoleHome as default } from '@/components/shell/role-tabs';
