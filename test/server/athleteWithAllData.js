import { NOW, TODAY } from '../factories/athletes.js';

const CUSTOM_FOOD = {
  id: 'custom-bar',
  name: 'Oat bar',
  servingGrams: 50,
  kcal: 400,
  proteinG: 10,
  carbsG: 60,
  fatG: 12,
};

async function logFirstSet(athlete) {
  const session = Object.values(athlete.records.session).find(({ kind }) => kind === 'lift');
  const [{ id: slotId, exerciseId }] = session.exerciseSlots;
  const setLog = {
    slotId,
    exerciseId,
    setIndex: 0,
    reps: 5,
    loadKg: 60,
    date: TODAY,
    loggedAt: NOW,
  };
  await athlete.applyOperation('logSet', { session, setLog });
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
  await applyOperation('saveCustomFood', CUSTOM_FOOD);
  await applyOperation('checkShoppingItem', {
    startDate: TODAY,
    foodId: 'oats',
    grams: 300,
    checked: true,
  });
  await applyOperation('logRecoveryCheck', { date: TODAY, feeling: 'fresh' });
  await applyOperation('dismissNotice', { noticeId: 'rest-timer' });
  return athlete;
}
