import { operatorPage } from '@/components/operator/operator-page';

export default operatorPage('order');
