export { Progress as default } from '@/screens/progress/progress';
