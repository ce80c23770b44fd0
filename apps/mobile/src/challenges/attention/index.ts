export { numeric as attention } from '../numeric';
