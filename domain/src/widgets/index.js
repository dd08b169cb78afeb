export * from './liveActivity.js';
export * from './widgetEntries.js';
export * from './widgetLinks.js';
