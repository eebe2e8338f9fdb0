export { MissingPageScreen as default } from '@/components/navigation/MissingPageScreen';
