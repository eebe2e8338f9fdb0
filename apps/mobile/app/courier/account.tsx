export { CourierAccountScreen as default } from '@/components/courier/CourierAccountScreen';
