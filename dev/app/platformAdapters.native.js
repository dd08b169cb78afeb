export { health } from '@kilomile/app/src/services/health';
export { homeWidget, liveActivity } from '@kilomile/app/src/services/widgets';
