export { ReceiverScreen as default } from '@/components/receiver/ReceiverScreen';
