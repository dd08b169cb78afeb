import assert from 'node:assert/strict';
import { test } from 'node:test';
import { COACHING_PROFILES } from '@kilomile/test/factories/coachingAthletes.js';
import { PROFILE_DEFAULTS } from '../profile/profileOptions.js';
import { getPlannedAerobicNouns } from './aerobicText.js';

const INJURED_BEGINNER = { ...PROFILE_DEFAULTS, ...COACHING_PROFILES.beginner };

test('names walks for a beginner with a knee injury and no plan', () => {
  assert.equal(getPlannedAerobicNouns(INJURED_BEGINNER).session, 'walk');
});

test('names runs for a beginner without an injury', () => {
  assert.equal(getPlannedAerobicNouns({ ...INJURED_BEGINNER, injuries: [] }).session, 'run');
});

test('names runs for a beginner with a knee injury whose plan has finished run/walk', () => {
  const week = { trainingState: { runWalkStage: null } };

  assert.equal(getPlannedAerobicNouns(INJURED_BEGINNER, week).session, 'run');
});
