// The presets as they were at this schema version, strictest first.
const PRESETS = [
  ['vegan', ['meat', 'pork', 'fish', 'shellfish', 'dairy', 'egg', 'honey']],
  ['vegetarian', ['meat', 'pork', 'fish', 'shellfish']],
  ['pescatarian', ['meat', 'pork']],
  ['omnivore', []],
];
// Any stored allergen may be an allergy, so only these are left to the preset.
const NON_ALLERGENS = ['meat', 'pork', 'honey'];

function splitExclusions(dietExclusions) {
  const [dietPreset, presetExclusions] = PRESETS.find(([, exclusions]) =>
    exclusions.every((exclusion) => dietExclusions.includes(exclusion)),
  );
  const ownExclusions = dietExclusions.filter(
    (exclusion) => !NON_ALLERGENS.includes(exclusion) || !presetExclusions.includes(exclusion),
  );
  return { dietPreset, ownExclusions };
}

async function splitProfileDiet(connection) {
  const row = await connection.getFirstAsync("SELECT value FROM records WHERE type = 'profile'");
  if (!row) return;
  const profile = JSON.parse(row.value);
  // A profile downloaded from a migrated server already has both fields.
  await connection.runAsync("UPDATE records SET value = ? WHERE type = 'profile'", [
    JSON.stringify({ ...splitExclusions(profile.dietExclusions), ...profile }),
  ]);
}

async function splitIntakeDraftDiet(connection) {
  const row = await connection.getFirstAsync(
    "SELECT value FROM local_values WHERE key = 'intakeDraft' AND value ->> 'dietExclusions' IS NOT NULL",
  );
  if (!row) return;
  const { dietExclusions, ...draft } = JSON.parse(row.value);
  await connection.runAsync("UPDATE local_values SET value = ? WHERE key = 'intakeDraft'", [
    JSON.stringify({ ...draft, ...splitExclusions(dietExclusions) }),
  ]);
}

/** Splits each stored `dietExclusions`, and adds `premiumIsInGrace`. */
export async function addDietsAndGracePeriods(connection) {
  await splitProfileDiet(connection);
  await splitIntakeDraftDiet(connection);
  await connection.execAsync(
    `UPDATE records SET value = json_insert(value, '$.premiumIsInGrace', json('false'))
     WHERE type = 'account'`,
  );
}
