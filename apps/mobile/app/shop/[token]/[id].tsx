export { CardScreen as default } from '@/components/shop/CardScreen';
