import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildCheckIn, buildPlanRecords } from '@kilomile/test/factories/plans.js';
import { HALF_MARATHON_ANSWERS, PROJECTION_OPTIONS } from '@kilomile/test/factories/roadmaps.js';
import { closeWeek } from '../planning/planCommands.js';
import { readWeekPlan } from '../planning/planRecords.js';
import { createRecordSet, createUpserts, mergeChanges } from '../records/records.js';
import { createRunLog } from '../sessions/logs.js';
import { createSession, sumPrescribedKm } from '../sessions/sessions.js';
import { listPastRoadmapWeeks, projectRoadmap } from './roadmap.js';
import { listRoadmapStages } from './roadmapChart.js';
import { describeRoadmapWeek } from './roadmapText.js';

const raceRecords = buildPlanRecords(HALF_MARATHON_ANSWERS);
const raceRoadmap = await projectRoadmap(raceRecords, PROJECTION_OPTIONS);
const firstSessions = readWeekPlan(raceRecords, '2027-01-04').sessions;

function describePastWeeks(valuesByType) {
  const records = createRecordSet(createUpserts(valuesByType));
  return listPastRoadmapWeeks(records, { today: '2027-01-05', endDate: '2027-01-04' }).map((week) =>
    describeRoadmapWeek(week, { distanceUnit: 'km' }),
  );
}

const buildWeek = (startDate, raceGoal = null) => ({
  id: startDate,
  startDate,
  planInputs: { raceGoal },
});

test('ends with the week of the race', () => {
  const { startDate, raceKm } = raceRoadmap.weeks.at(-1);

  assert.deepEqual({ startDate, raceKm }, { startDate: '2027-04-05', raceKm: 21.0975 });
});

test('divides 14 weeks to a half marathon into its phases', () => {
  const stages = listRoadmapStages(raceRoadmap.weeks);

  assert.deepEqual(
    stages.map(({ label, weekCount }) => `${label} ${weekCount}`),
    ['Base 3', 'Build 6', 'Peak 3', 'Taper 2'],
  );
});

test('covers this block and the next two without a race', async () => {
  const { weeks } = await projectRoadmap(buildPlanRecords(), PROJECTION_OPTIONS);

  assert.deepEqual(
    listRoadmapStages(weeks).map(({ label, weekCount }) => `${label}: ${weekCount}`),
    ['Block 1: 6', 'Block 2: 6', 'Block 3: 6'],
  );
});

test('projects the distance that a good check-in then plans', () => {
  const closedRecords = closeWeek(raceRecords, {
    checkIn: buildCheckIn(firstSessions),
    today: '2027-01-10',
    now: new Date('2027-01-10T18:00:00Z'),
  });

  assert.equal(
    raceRoadmap.weeks[1].distanceKm,
    sumPrescribedKm(readWeekPlan(closedRecords, '2027-01-11').sessions),
  );
});

test('projects no increase after a week whose sessions are skipped', async () => {
  const session = firstSessions.map((entry) => ({ ...entry, state: 'skipped' }));

  const { weeks } = await projectRoadmap(
    mergeChanges(raceRecords, createUpserts({ session })),
    PROJECTION_OPTIONS,
  );

  assert.match(describeRoadmapWeek(weeks[1], { distanceUnit: 'mi' }).title, /^13\.5 mi/);
});

test('does not evaluate readiness while running is paused', async () => {
  const pausedRecords = closeWeek(raceRecords, {
    checkIn: buildCheckIn(firstSessions, { jointPain: 9, painArea: 'hip' }),
    today: '2027-01-10',
    now: new Date('2027-01-10T18:00:00Z'),
  });

  const { problems } = await projectRoadmap(pausedRecords, {
    ...PROJECTION_OPTIONS,
    today: '2027-01-11',
  });

  assert.equal(problems, null);
});

test('counts the logs of the current week, and not its missed runs', async () => {
  const runLog = [
    createRunLog({
      id: 'own',
      date: '2027-01-09',
      focus: 'easy',
      distanceKm: 1.609,
      durationSec: 600,
    }),
  ];

  const { weeks } = await projectRoadmap(mergeChanges(raceRecords, createUpserts({ runLog })), {
    ...PROJECTION_OPTIONS,
    today: '2027-01-10',
  });

  assert.equal(
    describeRoadmapWeek(weeks[0], { distanceUnit: 'mi' }).title,
    '8.5 mi · long run 7.5 mi',
  );
});

test('shows a past week as it was logged', () => {
  const descriptions = describePastWeeks({
    week: [buildWeek('2026-12-28')],
    session: [
      { ...createSession({ id: 'done', date: '2026-12-29', focus: 'full' }), state: 'done' },
      createSession({ id: 'missed', date: '2026-12-31', focus: 'full' }),
    ],
    runLog: [
      createRunLog({ id: 'easy', date: '2026-12-30', focus: 'easy', distanceKm: 4 }),
      createRunLog({ id: 'long', date: '2027-01-03', focus: 'long', distanceKm: 9.5 }),
    ],
  });

  assert.deepEqual(descriptions, [
    { title: '13.5 km · long run 9.5 km', detail: '2 runs and 1 lift done' },
  ]);
});

test('does not give the distance of a longer easy run as the long run', () => {
  const [{ title }] = describePastWeeks({
    week: [buildWeek('2026-12-28')],
    runLog: [
      createRunLog({ id: 'easy', date: '2026-12-30', focus: 'easy', distanceKm: 6 }),
      createRunLog({ id: 'long', date: '2027-01-03', focus: 'long', distanceKm: 4 }),
    ],
  });

  assert.equal(title, '10 km · longest 6 km');
});

test('lists the weeks of an absence as without training', () => {
  const descriptions = describePastWeeks({ week: [buildWeek('2026-12-21')] });

  assert.deepEqual(
    descriptions.map(({ title }) => title),
    ['No training', 'No training'],
  );
});

test('reaches back beyond six weeks to the first week that led to the race', () => {
  const week = [buildWeek('2026-10-19'), buildWeek('2026-10-26', HALF_MARATHON_ANSWERS.raceGoal)];

  assert.equal(describePastWeeks({ week }).length, 10);
});
