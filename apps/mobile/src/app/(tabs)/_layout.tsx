export { TabNavigator as default } from '@/screens/shell/tab-navigator';
