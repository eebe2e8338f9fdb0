import { OrderCaseScreen } from '@/components/operator/orders/OrderCaseScreen';
import { operatorOnly } from '@/components/operator/operator-only';

export default operatorOnly(OrderCaseScreen);
