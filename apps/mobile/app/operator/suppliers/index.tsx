import { SuppliersScreen } from '@/components/operator/suppliers/SuppliersScreen';
import { operatorOnly } from '@/components/operator/operator-only';

export default operatorOnly(SuppliersScreen);
