import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TODAY, buildProfile } from '@kilomile/test/factories/athletes.js';
import { assignChanges, createRecordSet } from '../records/records.js';
import { createProfile, updateProfile } from './profileOperations.js';

const LATER_DATE = '2027-01-08';

function applyUpdate(records, changes, date = LATER_DATE) {
  return assignChanges(records, updateProfile.calculateChanges({ date, changes }, records));
}

function buildRecords(profileOverrides) {
  return applyUpdate(createRecordSet(), buildProfile(profileOverrides), TODAY);
}

test('creates targets with the profile', () => {
  const records = buildRecords();

  const { derivation, ...targets } = records.targets[TODAY];
  assert.deepEqual(targets, {
    id: TODAY,
    effectiveDate: TODAY,
    kcal: 2759,
    proteinG: 144,
    carbsG: 402,
    fatG: 64,
    hasLevelDays: false,
    source: 'formula',
    training: null,
    carbShiftsByDate: {},
  });
});

test('gives an omitted optional field its default', () => {
  assert.equal(buildRecords().profile.profile.trainingPriority, 'balanced');
});

test('refuses a first profile that is incomplete', () => {
  assert.throws(() => applyUpdate(createRecordSet(), { weightKg: 80 }), { code: 'invalid_input' });
});

test('keeps the fields that a change does not name', () => {
  const records = applyUpdate(buildRecords({ equipment: ['bands'] }), { weightKg: 78 });

  assert.deepEqual(records.profile.profile.equipment, ['bands']);
});

test('records a new weight as a weigh-in on its date', () => {
  const records = applyUpdate(buildRecords(), { weightKg: 78 });

  assert.deepEqual(records.weighIn[LATER_DATE], { id: LATER_DATE, date: LATER_DATE, weightKg: 78 });
});

test('changes targets from the date of a weigh-in and not before', () => {
  const { targets } = applyUpdate(buildRecords(), { weightKg: 78 });

  assert.deepEqual([targets[TODAY].kcal, targets[LATER_DATE].kcal], [2759, 2728]);
});

test('changes only the profile when an answer affects neither targets nor zones', () => {
  const payload = { date: LATER_DATE, changes: { injuries: ['knee'] } };

  const changes = updateProfile.calculateChanges(payload, buildRecords());

  assert.deepEqual(
    changes.map((change) => change.type),
    ['profile'],
  );
});

test('resets the zones from a new 5 km time', () => {
  const records = applyUpdate(buildRecords(), { fiveKSeconds: 1200 });

  assert.equal(records.runZones[LATER_DATE].thresholdPaceSecPerKm, 254);
});

test('estimates the zones again when the level changes without a 5 km time', () => {
  const records = applyUpdate(buildRecords({ fiveKSeconds: null }), { runLevel: 'advanced' });

  assert.equal(records.runZones[LATER_DATE].thresholdPaceSecPerKm, 280);
});

test('keeps the zones of a 5 km time when the level changes', () => {
  const records = applyUpdate(buildRecords(), { runLevel: 'advanced' });

  assert.equal(records.runZones[LATER_DATE], undefined);
});

test('keeps an allergy that another phone added, and removes one that was on screen', () => {
  const records = buildRecords({ ownExclusions: ['egg', 'peanut'] });
  const payload = {
    date: LATER_DATE,
    changes: { ownExclusions: ['sesame'] },
    shownLists: { ownExclusions: ['egg'] },
  };

  assignChanges(records, updateProfile.calculateChanges(payload, records));

  assert.deepEqual(records.profile.profile.dietExclusions, ['sesame', 'peanut']);
});

test('keeps an injury that another phone added', () => {
  const records = buildRecords({ injuries: ['knee'] });
  const payload = {
    date: LATER_DATE,
    changes: { injuries: ['wrist'] },
    shownLists: { injuries: [] },
  };

  assignChanges(records, updateProfile.calculateChanges(payload, records));

  assert.deepEqual(records.profile.profile.injuries, ['wrist', 'knee']);
});

function applyLateIntake(firstAnswers, lateAnswers) {
  const records = buildRecords(firstAnswers);
  const payload = { date: LATER_DATE, changes: buildProfile(lateAnswers) };
  return assignChanges(records, createProfile.calculateChanges(payload, records)).profile.profile;
}

test('adds an allergy from a late intake', () => {
  const profile = applyLateIntake({ ownExclusions: ['egg'] }, { ownExclusions: ['peanut'] });

  assert.deepEqual(profile.dietExclusions, ['egg', 'peanut']);
});

test('adds an injury from a late intake', () => {
  const profile = applyLateIntake({ injuries: ['knee'] }, { injuries: ['wrist'] });

  assert.deepEqual(profile.injuries, ['knee', 'wrist']);
});

for (const [firstPreset, latePreset] of [
  ['vegan', 'pescatarian'],
  ['pescatarian', 'vegan'],
]) {
  test(`is vegan after a ${firstPreset} intake and a late ${latePreset} one`, () => {
    const profile = applyLateIntake({ dietPreset: firstPreset }, { dietPreset: latePreset });

    assert.equal(profile.dietPreset, 'vegan');
  });
}
