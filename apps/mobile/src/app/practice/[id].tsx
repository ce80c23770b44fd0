export { Practice as default } from '@/screens/practice/practice';
