export { ShopScreen as default } from '@/components/shop/ShopScreen';
