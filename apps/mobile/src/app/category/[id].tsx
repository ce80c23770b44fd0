export { Category as default } from '@/screens/category/category';
