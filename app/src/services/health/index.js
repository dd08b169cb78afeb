// For Android. iOS resolves index.ios.js, so that each bundle has only its own library.
export { healthConnect as health } from './healthConnect.js';
