export { HowToPlay as default } from '@/screens/how-to-play/how-to-play';
