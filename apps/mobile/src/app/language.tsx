export { LanguagePicker as default } from '@/screens/settings/language-picker';
