export { numeric as logic } from '../numeric';
