export { Trend as default } from '@/screens/trend/trend';
