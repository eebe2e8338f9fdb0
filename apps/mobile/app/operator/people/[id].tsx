import { signedInPage } from '@/components/shell/signed-in-page';

export default signedInPage((app) => app.operatorPage('person'));
