export { appleHealth as health } from './appleHealth.js';
