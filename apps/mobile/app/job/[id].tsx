export { JobScreen as default } from '@/components/courier/JobScreen';
