export { ReviewScreen as default } from '@/components/tracking/ReviewScreen';
