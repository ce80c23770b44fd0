export { numeric as speed } from '../numeric';
