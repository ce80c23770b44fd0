export { Achievements as default } from '@/screens/achievements/achievements';
