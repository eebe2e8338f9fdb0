import { CashScreen } from '@/components/operator/money/CashScreen';
import { operatorOnly } from '@/components/operator/operator-only';

export default operatorOnly(CashScreen);
