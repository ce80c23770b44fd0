export { numeric as memory } from '../numeric';
