import assert from 'node:assert/strict';
import { test } from 'node:test';
import { METRIC_UNITS } from '../units/units.js';
import {
  createWeekAchievement,
  describePainWarning,
  describeWeekReview,
} from './weekReviewText.js';

const REVIEW = {
  sessions: { actual: 5, planned: 6 },
  sets: { actual: 48, planned: 48, previous: 48 },
  distanceKm: { actual: 16, planned: 32, previous: 24 },
  intakeKcal: { actual: null, planned: null, dayCount: 0, previous: 2700 },
  weightKg: { actual: 80, plannedChange: -0.38, previous: 80.5 },
};
const IMPERIAL_UNITS = { distanceUnit: 'mi', weightUnit: 'lb' };
const ACHIEVEMENT_INPUT = {
  week: { index: 6, startDate: '2027-01-04' },
  review: REVIEW,
  adjustments: [],
  units: METRIC_UNITS,
  today: '2027-01-12',
};

function describeMeasure(kind, units = METRIC_UNITS) {
  return describeWeekReview(REVIEW, units).find((measure) => measure.kind === kind);
}

test('describes distance in the athlete’s unit', () => {
  assert.deepEqual(describeMeasure('distance', IMPERIAL_UNITS), {
    kind: 'distance',
    title: 'Running',
    value: '9.9',
    unit: 'mi',
    progress: 0.5,
    planText: 'of 19.9 planned',
    changeText: '−5 vs week before',
  });
});

test('describes the planned weight change in the athlete’s unit', () => {
  assert.equal(describeMeasure('weight', IMPERIAL_UNITS).planText, 'Plan: about −0.8 lb');
});

test('says when a measure equals the week before', () => {
  assert.equal(describeMeasure('sets').changeText, 'Same as week before');
});

test('leaves out a measure that was not logged', () => {
  assert.equal(describeMeasure('intake'), undefined);
});

test('shares the week’s totals', () => {
  assert.deepEqual(createWeekAchievement(ACHIEVEMENT_INPUT), {
    kind: 'week',
    title: 'Week 6',
    subtitle: '4 – 10 Jan',
    date: '2027-01-10',
    stats: [
      { value: '5/6', label: 'sessions' },
      { value: '48', label: 'sets' },
      { value: '16', label: 'km' },
    ],
    highlights: [],
  });
});

test('shares what was earned, and nothing about pain', () => {
  const adjustments = [
    { kind: 'runVolume', reason: 'pain', area: 'knee', change: -0.2, before: 25, after: 20 },
    { kind: 'liftVolume', reason: 'manageable', change: 0.05, before: 48, after: 50 },
  ];

  const { highlights } = createWeekAchievement({ ...ACHIEVEMENT_INPUT, adjustments });

  assert.deepEqual(highlights, ['More lifting volume +5 %']);
});

test('has nothing to share after a week without training', () => {
  const review = { ...REVIEW, sets: { actual: 0 }, distanceKm: { actual: 0 } };

  assert.equal(createWeekAchievement({ ...ACHIEVEMENT_INPUT, review }), null);
});

for (const [jointPain, previousPain, expectedMessage] of [
  [7, 0, /^Pain of 7 out of 10 /],
  [5, 5, /^Pain two weeks in a row /],
]) {
  test(`warns of pain ${jointPain} after pain ${previousPain}`, () => {
    const warning = describePainWarning(
      { jointPain, painArea: 'knee' },
      { jointPain: previousPain },
    );

    assert.match(warning.message, expectedMessage);
  });
}

for (const [title, jointPain, previousCheckIn] of [
  ['pain 6 at the first check-in', 6, undefined],
  ['pain that has eased to 4', 4, { jointPain: 9 }],
]) {
  test(`does not warn of ${title}`, () => {
    assert.equal(describePainWarning({ jointPain, painArea: 'knee' }, previousCheckIn), null);
  });
}

test('subtracts the weeks as they are displayed: 53.5 km after 54.8 km is 1.3 less', () => {
  const review = { ...REVIEW, distanceKm: { actual: 53.54, planned: 60, previous: 54.78 } };

  const [, distance] = describeWeekReview(review, METRIC_UNITS);

  assert.equal(distance.changeText, '−1.3 vs week before');
});
