import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TODAY, buildProfile } from '@kilomile/test/factories/athletes.js';
import { validateInput } from '../validation/validateInput.js';
import { createDatedProfileSchema } from './profileSchema.js';

const schema = createDatedProfileSchema(TODAY);

for (const [field, value] of [
  ['birthYear', 2011],
  ['birthYear', 1927],
  ['heightCm', 120],
  ['weightKg', 300],
  ['weeklyRunKm', 0],
  ['fiveKSeconds', null],
  ['minutesByDay', { 5: 240 }],
  ['equipment', []],
]) {
  test(`accepts ${field} ${JSON.stringify(value)}`, () => {
    assert.doesNotThrow(() => validateInput(schema, buildProfile({ [field]: value })));
  });
}

for (const [field, value] of [
  ['weightKg', ''],
  ['weightKg', null],
  ['weightKg', -5],
  ['weightKg', 1e9],
  ['weightKg', '7a'],
  ['weightKg', '80'],
  ['birthYear', 2012],
  ['birthYear', 1926],
  ['heightCm', 231],
  ['goal', 'bulk'],
  ['availableDays', []],
  ['availableDays', [1, 1]],
  ['availableDays', [7]],
  ['minutesPerDay', 19],
  ['minutesByDay', { 7: 60 }],
  ['equipment', ['sled']],
  ['timeZone', 'Mars/Olympus'],
  ['displayName', 'A\0'],
  ['isPremium', true],
]) {
  test(`rejects ${field} ${JSON.stringify(value)}`, () => {
    assert.throws(() => validateInput(schema, buildProfile({ [field]: value })), {
      code: 'invalid_input',
    });
  });
}

test('words a range in the units of the validation context', () => {
  const options = { context: { weightUnit: 'lb' } };

  assert.throws(() => schema.validateSync(buildProfile({ weightKg: 10 }), options), {
    message: 'Weight can be 67 lb to 661 lb.',
  });
});

test('states the whole inches that lie within 120 to 230 cm', () => {
  const options = { context: { heightUnit: 'ft' } };

  assert.throws(() => schema.validateSync(buildProfile({ heightCm: 10 }), options), {
    message: 'Height can be 4 ft 0 in to 7 ft 6 in.',
  });
});
