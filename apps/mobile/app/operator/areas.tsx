import { AreasScreen } from '@/components/operator/areas/AreasScreen';
import { operatorOnly } from '@/components/operator/operator-only';

export default operatorOnly(AreasScreen);
