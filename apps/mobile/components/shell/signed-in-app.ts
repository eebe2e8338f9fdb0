// All that needs an account. A browser fetches it as one script, which a receiver and a shop never need.
// One, because Metro moves what two lazy scripts share into the first load.
export { ProductScreen } from '@/components/catalogue/ProductScreen';
export { SearchScreen } from '@/components/catalogue/SearchScreen';
export { CourierAccountScreen } from '@/components/courier/CourierAccountScreen';
export { JobScreen } from '@/components/courier/JobScreen';
export { TabsLayout } from '@/components/navigation/TabsLayout';
export { operatorPage } from '@/components/operator/operator-page';
export { ProfileScreen } from '@/components/profile/ProfileScreen';
export { MessagesScreen } from '@/components/shared/messages/MessagesScreen';
export { TrackingScreen } from '@/components/tracking/TrackingScreen';
export { WalletScreen } from '@/components/wallet/WalletScreen';
export { WizardScreen } from '@/components/wizard/WizardScreen';
export { LiveServices } from './LiveServices';
export { RoleHome, RoleOrders } from './role-tabs';
