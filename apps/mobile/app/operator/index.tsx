import { OperatorHomeScreen } from '@/components/operator/OperatorHomeScreen';
import { operatorOnly } from '@/components/operator/operator-only';

export default operatorOnly(OperatorHomeScreen);
