export { TrackingScreen as default } from '@/components/tracking/TrackingScreen';
