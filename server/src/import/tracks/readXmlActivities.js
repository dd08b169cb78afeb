import { sumBy } from '@kilomile/domain';
import { XMLParser } from 'fast-xml-parser';
import { createDamagedFileError, createForeignFileError } from '../importErrors.js';
import { findSport, inferSportFromPace } from '../sports.js';
import { summarizeTrack } from './summarizeTrack.js';

const ROOT_START_TAG = /<(?:\w{1,20}:)?(gpx|TrainingCenterDatabase)[\s>]/;
const ROOT_END_TAG = /<\/(?:\w{1,20}:)?(gpx|TrainingCenterDatabase)\s{0,20}>/;
const MAX_ROOT_TAG_OFFSET = 5000;

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  parseTagValue: false,
});

/** Returns the elements or attributes at `path` below `element`. The parser unwraps a single child. */
function listValues(element, ...path) {
  let values = [element];
  for (const name of path) values = values.flatMap((value) => value[name] ?? []);
  return values;
}

function readText(element, ...path) {
  return listValues(element, ...path).find((value) => typeof value === 'string') ?? '';
}

/** Returns NaN if there is no number at `path`. */
function readNumber(element, ...path) {
  return Number.parseFloat(readText(element, ...path));
}

function readGpxPoint(point) {
  return {
    timestampMs: Date.parse(readText(point, 'time')),
    latitude: readNumber(point, 'lat'),
    longitude: readNumber(point, 'lon'),
    heartRateBpm: readNumber(point, 'extensions', 'TrackPointExtension', 'hr'),
  };
}

function readGpxTrack(track) {
  const segments = listValues(track, 'trkseg').map((segment) =>
    listValues(segment, 'trkpt').map(readGpxPoint),
  );
  const summary = summarizeTrack(segments);
  const name = readText(track, 'name');
  const type = readText(track, 'type');
  const defaultSport = type ? 'other' : inferSportFromPace(summary);
  return { ...summary, sport: findSport(type) ?? findSport(name) ?? defaultSport, note: name };
}

function readTcxPoint(point) {
  return {
    timestampMs: Date.parse(readText(point, 'Time')),
    latitude: readNumber(point, 'Position', 'LatitudeDegrees'),
    longitude: readNumber(point, 'Position', 'LongitudeDegrees'),
    heartRateBpm: readNumber(point, 'HeartRateBpm', 'Value'),
    totalDistanceM: readNumber(point, 'DistanceMeters'),
  };
}

function readTcxActivity(activity) {
  const laps = listValues(activity, 'Lap');
  const points = listValues(activity, 'Lap', 'Track', 'Trackpoint').map(readTcxPoint);
  const summary = summarizeTrack([points]);
  const sumLaps = (name) => sumBy(laps, (lap) => readNumber(lap, name) || 0);
  const deviceDistanceM =
    sumLaps('DistanceMeters') || points.findLast((point) => point.totalDistanceM)?.totalDistanceM;
  return {
    sport: findSport(readText(activity, 'Sport')) ?? 'other',
    startMs: Date.parse(readText(activity, 'Lap', 'StartTime')) || summary.startMs,
    durationSec: sumLaps('TotalTimeSeconds') || summary.durationSec,
    distanceKm: deviceDistanceM / 1000 || summary.distanceKm,
    heartRateBpm: summary.heartRateBpm,
    efforts: summary.efforts,
    note: readText(activity, 'Notes'),
  };
}

function parseXml(text) {
  if (!ROOT_START_TAG.test(text.slice(0, MAX_ROOT_TAG_OFFSET))) throw createForeignFileError();
  // The parser accepts a truncated document, and its validator rejects some that watches write.
  if (!ROOT_END_TAG.test(text.slice(-MAX_ROOT_TAG_OFFSET))) throw createDamagedFileError();
  try {
    return xmlParser.parse(text);
  } catch {
    throw createDamagedFileError();
  }
}

/** Returns `{ source, activities }` for the `text` of a GPX or TCX file. */
export function readXmlActivities(text) {
  const document = parseXml(text);
  if ('gpx' in document)
    return { source: 'gpx', activities: listValues(document, 'gpx', 'trk').map(readGpxTrack) };

  const activities = listValues(document, 'TrainingCenterDatabase', 'Activities', 'Activity');
  return { source: 'tcx', activities: activities.map(readTcxActivity) };
}
