export { numeric as language } from '../numeric';
