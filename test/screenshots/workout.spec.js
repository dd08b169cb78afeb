import { test } from '../e2e/support/fixtures.js';
import { dismissStreakGaps } from '../e2e/support/streakGaps.js';
import {
  addExercise,
  logNextSet,
  logRemainingSets,
  pressRow,
  saveWorkout,
} from '../e2e/support/workout.js';
import { captureScreen } from './captureScreen.js';
import { scrollToTop } from './scrollSteps.js';

const CELEBRATION_DURATION_MS = 1200;

async function openWorkoutTab(phone, accountName, profileChanges) {
  await phone.openDemoAccount(accountName, profileChanges);
  await phone.openTab('Workout');
}

test('planned workout', async ({ phone }) => {
  await openWorkoutTab(phone, 'premium');
  await captureScreen(phone, 'workout-planned');
  await phone.getControl('Start an empty workout').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'workout-planned-end');
  await phone.pressControl('Skip this session');
  await captureScreen(phone, 'workout-skipped');
  await phone.pressControl('Put back in my week');

  await phone.pressControl('Start');
  await logNextSet(phone);
  await phone.pressControl('2', 'radio');
  await captureScreen(phone, 'workout-in-progress');
  await logNextSet(phone);

  await pressRow(phone, 'Options for');
  await captureScreen(phone, 'workout-options');
  await phone.pressControl('Technique and history');
  await phone.getText('How to do it').waitFor();
  await captureScreen(phone, 'workout-technique');
  await phone.pressControl('History', 'radio');
  await captureScreen(phone, 'workout-history');
  await phone.pressControl('Close');
  await pressRow(phone, 'Options for');
  await phone.pressControl('Swap exercise');
  await phone
    .getText(/\skg · Barbell/)
    .first()
    .waitFor();
  await captureScreen(phone, 'workout-swap');
  await phone.pressControl('Close');

  await phone.pressControl('Finish');
  await phone.pressControl('Effort 7', 'radio');
  await captureScreen(phone, 'workout-effort');
  await phone.pressControl('Close');

  await phone.getField('Set 3 load').click();
  await phone.typeText('Set 3 load', '102.5');
  await logRemainingSets(phone);
  await captureScreen(phone, 'workout-all-sets');
  await saveWorkout(phone);
  await phone.page.waitForTimeout(CELEBRATION_DURATION_MS);
  await captureScreen(phone, 'workout-celebration');
  await phone.pressControl('Share');
  await captureScreen(phone, 'workout-share');
  await phone.pressControl('With shadow', 'radio');
  await captureScreen(phone, 'workout-share-shadow');
  await phone.pressControl('Back');
  await phone.pressControl('Done');
  await captureScreen(phone, 'workout-summary');
  await scrollToTop(phone.getText('Top sets'));
  await captureScreen(phone, 'workout-summary-exercises');
  await phone.pressControl('Delete this log');
  await captureScreen(phone, 'workout-delete');
  await phone.pressControl('Cancel');
  await phone.pressControl('Edit sets');
  await captureScreen(phone, 'workout-editing');
  await phone.pressControl('Add set');
  await phone.pressControl('Done');
  await captureScreen(phone, 'workout-unsaved-sets');
});

test('set types', async ({ phone }) => {
  await openWorkoutTab(phone, 'premium');
  await pressRow(phone, 'Warm up:');
  await phone.pressControl('Warm-up 1 done', 'checkbox');
  await pressRow(phone, 'Options for');
  await phone.pressControl('Add drop set');
  await phone.pressControl('Set 2 options');
  await captureScreen(phone, 'workout-set-options');
  await phone.pressControl(/^Failed set/, 'radio');
  await captureScreen(phone, 'workout-set-types');
  await phone.typeText('Set 1 load', '500');
  await phone.pressControl('Set 1 done', 'checkbox');
  await captureScreen(phone, 'workout-unusual-set');
  await phone.pressControl('No, change it');
  await pressRow(phone, 'Each side');
  await captureScreen(phone, 'workout-plates');
});

test('workout by hand', async ({ phone }) => {
  await openWorkoutTab(phone, 'free', { weightUnit: 'lb', injuries: ['hip', 'lowerBack'] });
  await captureScreen(phone, 'workout-free');
  await phone.pressControl('Start an empty workout');
  await phone.pressControl('Select Bench press', 'checkbox');
  await captureScreen(phone, 'workout-add');
  await phone.typeText('Search exercises', 'zzzz');
  await captureScreen(phone, 'workout-add-no-match');
  await phone.pressControl('Close');

  await addExercise(phone, 'Dumbbell single-leg Romanian deadlift', 'Start an empty workout');
  await pressRow(phone, 'Options for');
  await phone.pressControl('Exercise note');
  await phone.typeText(
    'Note',
    'Hold the rack with the free hand, and start with the weaker left leg.',
  );
  await captureScreen(phone, 'workout-note');
  await phone.pressControl('Save note');
  await phone.updateSettings({ isOffline: true });
  await logNextSet(phone);
  await phone.typeText('Set 2 load', '9999');
  await captureScreen(phone, 'workout-long-text-offline');

  await addExercise(phone, 'Side plank');
  await captureScreen(phone, 'workout-hold');
  await pressRow(phone, 'Start \\d+ s hold');
  await captureScreen(phone, 'workout-hold-running');
  await phone.pressControl('Add exercise');
  await phone.typeText('Search exercises', 'bb curl');
  await captureScreen(phone, 'workout-add-matches');
  await phone.pressControl('Close');

  await addExercise(phone, 'Sled push');
  await logNextSet(phone);
  await captureScreen(phone, 'workout-distance');
});

test('missed workout', async ({ phone }) => {
  await dismissStreakGaps(await phone.openDemoAccount('premium'));
  await phone.advanceDays(5);
  await phone.openTab('Workout');
  await phone.getText('Missed · Yesterday').waitFor();
  await captureScreen(phone, 'workout-missed');
});
