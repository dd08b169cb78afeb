import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildProfile } from '../../../test/factories/athletes.js';
import { listRoutineTemplates } from './routineTemplates.js';

for (const [equipment, expectedId] of [
  [['barbell', 'bench'], 'bench-press'],
  [['dumbbells'], 'neutral-grip-floor-press'],
]) {
  test(`starts the Push template with ${expectedId} for ${equipment.join(' and ')}`, () => {
    const limits = { equipment, restrictedAreas: [] };

    const templates = listRoutineTemplates({ profile: buildProfile({ equipment }), limits });

    const { exerciseSlots } = templates.find(({ name }) => name === 'Push');
    assert.equal(exerciseSlots[0].exerciseId, expectedId);
  });
}

test('omits the Push template when a shoulder injury rules out all its patterns', () => {
  const limits = { equipment: [], restrictedAreas: ['shoulder'] };

  const templates = listRoutineTemplates({ profile: buildProfile({ equipment: [] }), limits });

  assert.deepEqual(
    templates.map(({ name }) => name),
    ['Full body', 'Pull', 'Legs'],
  );
});
