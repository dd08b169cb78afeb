export * from './oneRepMax.js';
