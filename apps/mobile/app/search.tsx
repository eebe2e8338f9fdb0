export { SearchScreen as default } from '@/components/catalogue/SearchScreen';
