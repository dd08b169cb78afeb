import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { BODY_AREAS, EQUIPMENT, LEVELS } from '../../profile/profileOptions.js';
import { EXERCISES, findExercise, MOVEMENT_PATTERN_LABELS, MUSCLE_LABELS } from './index.js';

const PATTERNS = Object.keys(MOVEMENT_PATTERN_LABELS);
// A session template can depend on any other pattern, whatever the athlete's equipment.
const OPTIONAL_PATTERNS = [
  'kneeExtension',
  'hipAdduction',
  'chestFly',
  'frontShoulder',
  'shrug',
  'forearm',
  'olympic',
  'carry',
  'jump',
  'conditioning',
];
const REQUIRED_PATTERNS = PATTERNS.filter((pattern) => !OPTIONAL_PATTERNS.includes(pattern));
const MAIN_PATTERNS = [
  'squat',
  'hinge',
  'lunge',
  'horizontalPush',
  'verticalPush',
  'horizontalPull',
  'verticalPull',
];
const KNEE_PATTERNS = ['squat', 'lunge', 'kneeFlexion', 'kneeExtension', 'jump'];
const LOWER_BODY_PATTERNS = [...KNEE_PATTERNS, 'hinge', 'hipExtension', 'hipAbduction', 'calf'];
const MAJOR_MUSCLES = [
  'quadriceps',
  'hamstring',
  'gluteal',
  'calves',
  'chest',
  'upper-back',
  'deltoids',
  'biceps',
  'triceps',
];
const WEIGHTED_LOAD_TYPES = ['barbell', 'dumbbell', 'kettlebell', 'stack'];
const LOAD_TYPES = [...WEIGHTED_LOAD_TYPES, 'band', 'bodyweight'];

const isWeighted = (exercise) => WEIGHTED_LOAD_TYPES.includes(exercise.loadType);
const isLowerBody = (exercise) => LOWER_BODY_PATTERNS.includes(exercise.pattern);
const hasLengthBetween = (items, min, max) => items.length >= min && items.length <= max;

function listPatternsWithout(patterns, isMatch) {
  const matchedPatterns = EXERCISES.filter(isMatch).map((exercise) => exercise.pattern);
  return patterns.filter((pattern) => !matchedPatterns.includes(pattern));
}

function isBeginnerWithoutEquipment({ level, equipment }) {
  return level === 'beginner' && equipment.length === 0;
}

function hasLighterVariant({ harderVariantId, strengthRatio }) {
  const variant = findExercise(harderVariantId);
  return variant.loadType === 'dumbbell' && variant.strengthRatio < strengthRatio;
}

function hasFiniteProgression(exercise, visitedIds = []) {
  if (exercise.harderVariantId === null) return true;
  if (visitedIds.includes(exercise.id)) return false;
  return hasFiniteProgression(findExercise(exercise.harderVariantId), [...visitedIds, exercise.id]);
}

describe('every exercise', () => {
  const invariants = {
    'has a kebab-case id': ({ id }) => /^[a-z]+(-[a-z]+)*$/.test(id),
    'has a labelled pattern': ({ pattern }) => PATTERNS.includes(pattern),
    'has a known level': ({ level }) => LEVELS.includes(level),
    'has a known load type': ({ loadType }) => LOAD_TYPES.includes(loadType),
    'requires known equipment': ({ equipment }) =>
      equipment.every((item) => EQUIPMENT.includes(item)),
    'loads known body areas': ({ loadedAreas }) =>
      loadedAreas.every((area) => BODY_AREAS.includes(area)),
    'has a primary muscle': ({ primaryMuscles }) => primaryMuscles.length > 0,
    'has labelled muscles': ({ primaryMuscles, secondaryMuscles }) =>
      [...primaryMuscles, ...secondaryMuscles].every((muscle) => muscle in MUSCLE_LABELS),
    'has an ascending rep range': ({ repRange: [min, max] }) => min > 0 && min < max,
    'has 3 or 4 steps': ({ steps }) => hasLengthBetween(steps, 3, 4),
    'has 2 or 3 cues': ({ cues }) => hasLengthBetween(cues, 2, 3),
    'has 2 or 3 mistakes': ({ mistakes }) => hasLengthBetween(mistakes, 2, 3),
    'has a strength ratio exactly when it is weighted': (exercise) =>
      isWeighted(exercise) ? exercise.strengthRatio > 0 : exercise.strengthRatio === null,
    'has a known rep unit': ({ repUnit }) => ['rep', 'second', 'metre'].includes(repUnit),
    'has a body weight fraction only when it is a bodyweight exercise': (exercise) =>
      exercise.bodyWeightFraction === null || exercise.loadType === 'bodyweight',
    'counts two implements when its steps name two dumbbells': ({ steps, implementCount }) =>
      !/dumbbells|dumbbell (at|in|on) each/.test(steps.join(' ')) || implementCount === 2,
    'progresses to a lighter dumbbell, if at all, when it is weighted': (exercise) =>
      !isWeighted(exercise) || exercise.harderVariantId === null || hasLighterVariant(exercise),
    'progresses to a plannable exercise': ({ harderVariantId }) =>
      harderVariantId === null || findExercise(harderVariantId).isPlannable,
    'progresses with the same first muscle': ({ harderVariantId, primaryMuscles: [muscle] }) =>
      harderVariantId === null || findExercise(harderVariantId).primaryMuscles.includes(muscle),
    'progresses without extra equipment': ({ harderVariantId, equipment }) =>
      harderVariantId === null ||
      findExercise(harderVariantId).equipment.every((item) => equipment.includes(item)),
    'progresses without a cycle': hasFiniteProgression,
    'loads the knee when it is a squat, lunge, jump, leg curl or leg extension': ({
      pattern,
      loadedAreas,
    }) => !KNEE_PATTERNS.includes(pattern) || loadedAreas.includes('knee'),
  };

  for (const [description, isValid] of Object.entries(invariants)) {
    test(description, () => {
      const invalidIds = EXERCISES.filter((exercise) => !isValid(exercise)).map(({ id }) => id);
      assert.deepEqual(invalidIds, []);
    });
  }
});

describe('EXERCISES', () => {
  test('has at least 300 entries', () => {
    assert.ok(EXERCISES.length >= 300);
  });

  test('has unique ids', () => {
    assert.equal(new Set(EXERCISES.map(({ id }) => id)).size, EXERCISES.length);
  });

  test('has unique names and aliases', () => {
    const terms = EXERCISES.flatMap(({ name, aliases }) => [name, ...aliases]).map((term) =>
      term.toLowerCase(),
    );
    assert.deepEqual(
      terms.filter((term, index) => terms.indexOf(term) !== index),
      [],
    );
  });

  test('has a beginner option without equipment in every required pattern', () => {
    assert.deepEqual(listPatternsWithout(REQUIRED_PATTERNS, isBeginnerWithoutEquipment), []);
  });

  test('has a dumbbells-only option below advanced level in every required pattern', () => {
    const isMatch = ({ equipment, level }) =>
      equipment.join() === 'dumbbells' && level !== 'advanced';
    assert.deepEqual(listPatternsWithout(REQUIRED_PATTERNS, isMatch), []);
  });

  for (const muscle of MAJOR_MUSCLES) {
    test(`has at least 3 plannable dumbbells-only options for ${muscle}`, () => {
      const options = EXERCISES.filter(
        ({ equipment, isPlannable, primaryMuscles }) =>
          equipment.join() === 'dumbbells' && isPlannable && primaryMuscles.includes(muscle),
      );
      assert.ok(options.length >= 3);
    });
  }

  for (const item of ['kettlebell', 'bands']) {
    test(`has a ${item}-only option in every main pattern`, () => {
      const isMatch = ({ equipment }) => equipment.join() === item;
      assert.deepEqual(listPatternsWithout(MAIN_PATTERNS, isMatch), []);
    });
  }

  test('lists the staple lift first in every main pattern', () => {
    const firstIds = MAIN_PATTERNS.map(
      (pattern) => EXERCISES.find((exercise) => exercise.pattern === pattern).id,
    );
    assert.deepEqual(firstIds, [
      'back-squat',
      'romanian-deadlift',
      'bulgarian-split-squat',
      'bench-press',
      'overhead-press',
      'barbell-row',
      'pull-up',
    ]);
  });
});

for (const area of BODY_AREAS) {
  describe(`a beginner with no equipment and an injured ${area}`, () => {
    const allowedExercises = EXERCISES.filter(isBeginnerWithoutEquipment).filter(
      ({ loadedAreas }) => !loadedAreas.includes(area),
    );

    test('has at least 3 lower-body exercises', () => {
      assert.ok(allowedExercises.filter(isLowerBody).length >= 3);
    });

    test('has at least 3 upper-body or core exercises', () => {
      assert.ok(allowedExercises.filter((exercise) => !isLowerBody(exercise)).length >= 3);
    });
  });
}

describe('findExercise', () => {
  test('returns the entry with the id', () => {
    assert.equal(findExercise('back-squat').name, 'Back squat');
  });

  test('returns undefined for an unknown id', () => {
    assert.equal(findExercise('unknown'), undefined);
  });
});
