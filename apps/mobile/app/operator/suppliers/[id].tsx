import { SupplierScreen } from '@/components/operator/suppliers/SupplierScreen';
import { operatorOnly } from '@/components/operator/operator-only';

export default operatorOnly(SupplierScreen);
