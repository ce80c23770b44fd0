export { numeric as patterns } from '../numeric';
