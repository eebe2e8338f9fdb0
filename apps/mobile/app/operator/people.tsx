import { PeopleScreen } from '@/components/operator/people/PeopleScreen';
import { operatorOnly } from '@/components/operator/operator-only';

export default operatorOnly(PeopleScreen);
