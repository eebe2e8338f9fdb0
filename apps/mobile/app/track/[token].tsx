export { ReceiverRoute as default } from '@/components/shell/ReceiverRoute';
