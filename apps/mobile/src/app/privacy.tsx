export { PrivacyPolicy as default } from '@/screens/privacy/privacy-policy';
