export { Licences as default } from '@/screens/licences/licences-page';
