import { AllOrdersScreen } from '@/components/operator/orders/AllOrdersScreen';
import { operatorOnly } from '@/components/operator/operator-only';

export default operatorOnly(AllOrdersScreen);
