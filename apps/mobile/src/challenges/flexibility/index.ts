export { numeric as flexibility } from '../numeric';
