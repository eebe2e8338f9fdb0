import { CourierLedgerScreen } from '@/components/operator/money/CourierLedgerScreen';
import { operatorOnly } from '@/components/operator/operator-only';

export default operatorOnly(CourierLedgerScreen);
