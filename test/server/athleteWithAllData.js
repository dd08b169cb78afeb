import { NOW, TODAY } from '../factories/athletes.js';
import { buildHealthWeightsPayload } from '../factories/healthRecords.js';
import { buildStrongCsv } from '../factories/historyFiles.js';
import { buildCustomFood, buildCustomRecipe } from '../factories/meals.js';
import {
  buildActivityLog,
  buildActivityPlan,
  buildCustomExercise,
  buildRoutine,
  buildUnplannedRun,
} from '../factories/ownTraining.js';
import { buildLogSetPayload } from '../factories/plans.js';
import { buildRecordedRunPayload } from '../factories/recordedRuns.js';
import { importFile } from './importRequests.js';

async function logFirstSet(athlete) {
  const session = Object.values(athlete.records.session).find(({ kind }) => kind === 'lift');
  await athlete.applyOperation(
    'logSet',
    buildLogSetPayload(session, { reps: 5, loadKg: 60, date: TODAY }),
  );
}

/** Uses every feature that stores data. A new table needs its feature added here. */
export async function createAthleteWithAllData(api) {
  const athlete = await api.createAthlete();
  const { applyOperation, callRoute } = athlete;
  const { userId, email } = athlete.credentials;

  await callRoute('/auth/request-code', { email });
  await callRoute('/support', { email, message: 'Hello' });
  await callRoute('/billing/verify', {
    store: 'appStore',
    purchaseId: `${userId}.${Date.parse(NOW)}`,
  });
  await callRoute('/plan/generate');
  await logFirstSet(athlete);
  await callRoute('/checkin', { weekId: TODAY, effort: 6, jointPain: 0, completedSessionIds: [] });
  await callRoute('/assistant/coach', { requestId: 'request', text: 'How do I squat?' });

  await applyOperation('updateExercisePreference', {
    exerciseId: 'back-squat',
    changes: { restSec: 120 },
  });
  await applyOperation('saveRunLog', buildUnplannedRun());
  await applyOperation('saveRunLog', buildRecordedRunPayload());
  await applyOperation('saveActivityLog', buildActivityLog());
  await applyOperation('saveActivityPlan', buildActivityPlan());
  await applyOperation('saveHealthWeights', buildHealthWeightsPayload());
  await applyOperation('saveRoutine', buildRoutine());
  await applyOperation('saveCustomExercise', buildCustomExercise());
  await applyOperation('saveCustomFood', buildCustomFood());
  await applyOperation('saveCustomRecipe', buildCustomRecipe());
  await applyOperation('checkShoppingItem', {
    startDate: TODAY,
    foodId: 'oats',
    grams: 300,
    checked: true,
  });
  await applyOperation('logRecoveryCheck', { date: TODAY, feeling: 'fresh' });
  await applyOperation('dismissNotice', { noticeId: 'rest-timer' });
  await importFile(api, athlete, buildStrongCsv());
  return athlete;
}
