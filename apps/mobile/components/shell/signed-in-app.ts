// All that needs an account. A browser fetches it as one script, which a receiver needs only to
// give an address. A shop's pages are in it too, to keep them out of the receiver's first load.
// One, because Metro moves what two lazy scripts share into the first load.
import './all-messages';

export { ProductScreen } from '@/components/catalogue/ProductScreen';
export { SearchScreen } from '@/components/catalogue/SearchScreen';
export { CourierAccountScreen } from '@/components/courier/CourierAccountScreen';
export { JobScreen } from '@/components/courier/JobScreen';
export { TabsLayout } from '@/components/navigation/TabsLayout';
export { operatorPage } from '@/components/operator/operator-page';
export { ProfileScreen } from '@/components/profile/ProfileScreen';
export { AddressForm } from '@/components/receiver/AddressForm';
export { MessagesScreen } from '@/components/shared/messages/MessagesScreen';
export { CardScreen } from '@/components/shop/CardScreen';
export { ShopScreen } from '@/components/shop/ShopScreen';
export { TrackingScreen } from '@/components/tracking/TrackingScreen';
export { WalletScreen } from '@/components/wallet/WalletScreen';
export { WizardScreen } from '@/components/wizard/WizardScreen';
export { LiveServices } from './LiveServices';
export { RoleHome, RoleOrders } from './role-tabs';
