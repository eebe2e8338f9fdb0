export { ProductScreen as default } from '@/components/catalogue/ProductScreen';
