export * from './racePhases.js';
export * from './raceResult.js';
export * from './zones.js';
export * from './zoneText.js';
