import { convertToKm } from './units.js';

export const SEC_PER_MIN = 60;
export const SEC_PER_HOUR = 3600;

export function splitDuration(durationSec) {
  const wholeSec = Math.round(durationSec);
  return {
    hours: Math.floor(wholeSec / SEC_PER_HOUR),
    minutes: Math.floor((wholeSec % SEC_PER_HOUR) / SEC_PER_MIN),
    seconds: wholeSec % SEC_PER_MIN,
  };
}

export function joinDuration({ hours, minutes, seconds }) {
  return Math.round(hours * SEC_PER_HOUR + minutes * SEC_PER_MIN + seconds);
}

function padTwoDigits(value) {
  return String(value).padStart(2, '0');
}

/** Formats as "25:00", or as "1:45:30" from one hour. */
export function formatDuration(durationSec) {
  const { hours, minutes, seconds } = splitDuration(durationSec);
  if (hours === 0) return `${minutes}:${padTwoDigits(seconds)}`;
  return `${hours}:${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`;
}

export function formatPace(paceSecPerKm, distanceUnit = 'km') {
  return formatDuration(paceSecPerKm * convertToKm(1, distanceUnit));
}

export function formatPaceWithUnit(paceSecPerKm, distanceUnit = 'km') {
  return `${formatPace(paceSecPerKm, distanceUnit)} /${distanceUnit}`;
}
