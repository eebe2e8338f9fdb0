export { RoleHome as default } from '@/components/navigation/RoleHome';
