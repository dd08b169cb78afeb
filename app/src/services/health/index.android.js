export { healthConnect as health } from './healthConnect.js';
