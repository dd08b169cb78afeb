import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TODAY, buildProfile } from '@kilomile/test/factories/athletes.js';
import { createTargetsRecord } from '../nutrition/targets.js';
import { listDerivationSteps } from './derivationSteps.js';

test('names no distance for the week’s training, whose stored load can be an earlier week’s', () => {
  const profile = buildProfile();
  const training = { load: { kcalPerKg: 6, runKm: 30 }, baseline: { kcalPerKg: 5, runKm: 23 } };

  const steps = listDerivationSteps(createTargetsRecord(profile, TODAY, training), profile);

  assert.equal(
    steps.find(({ kind }) => kind === 'training').detail,
    'More than your activity level covers',
  );
});
