import { CourierBalancesScreen } from '@/components/operator/money/CourierBalancesScreen';
import { operatorOnly } from '@/components/operator/operator-only';

export default operatorOnly(CourierBalancesScreen);
