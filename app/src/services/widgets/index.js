// For Android. iOS resolves index.ios.js, so that each bundle has only its own library.
export { homeWidget } from './androidWidget.js';
export { liveActivity } from './ongoingNotification.js';
