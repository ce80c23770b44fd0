export { Play as default } from '@/screens/play/play';
