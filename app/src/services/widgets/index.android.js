export { homeWidget } from './androidWidget.js';
export { liveActivity } from './ongoingNotification.js';
