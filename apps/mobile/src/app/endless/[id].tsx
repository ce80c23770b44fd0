export { Endless as default } from '@/screens/endless/endless';
