import { createStores } from '@kilomile/app/src/stores/createStores.js';
import { AppError, createUpsert } from '@kilomile/domain';
import { CREDENTIALS, SIGN_IN_CODE } from './memoryServer.js';
import { createTestServices } from './testServices.js';
import { NOW } from '../factories/athletes.js';

export const SAVED_PREFERENCE = {
  id: 'plank',
  restSec: 45,
  replacementExerciseId: null,
  note: null,
};

/** Signs in on the stores alone, with one exercise preference on the server. */
export async function startSession() {
  const { services, server } = createTestServices({ now: NOW });
  await services.database.waitUntilReady();
  jest.useFakeTimers();
  server.saveChanges([createUpsert('exercisePreference', SAVED_PREFERENCE)]);

  const session = { services, server, ...createStores(services) };
  await signIn(session);
  return session;
}

export async function signIn({ authStore, syncStore }) {
  await authStore.getState().verifyCode({ email: CREDENTIALS.email, code: SIGN_IN_CODE });
  await syncStore.getState().syncInBackground();
}

export async function restartApp(session) {
  await session.syncStore.getState().closeAccount({ shouldDelete: false });
  const stores = createStores(session.services);
  await stores.authStore.getState().restoreSession();
  return { ...session, ...stores };
}

/** Flushes pending promises. Returns a mock that receives the result of `promise`. */
export async function observeResult(promise) {
  const onResult = jest.fn();
  promise.then(onResult);
  await jest.advanceTimersByTimeAsync(0);
  return onResult;
}

export function changeRest({ syncStore }, restSec, exerciseId = 'plank') {
  const payload = { exerciseId, changes: { restSec } };
  return observeResult(syncStore.getState().dispatchOperation('updateExercisePreference', payload));
}

/** `actionName` is 'retryError', 'discardError' or 'dismissError'. Waits for the next report. */
export async function runErrorAction({ errorStore }, actionName) {
  errorStore.getState()[actionName]();
  await jest.advanceTimersByTimeAsync(300);
}

export const getLocalRestSec = ({ recordStore }) =>
  recordStore.getState().records.exercisePreference.plank.restSec;
export const getServerRestSec = ({ server }, exerciseId = 'plank') =>
  server.records.exercisePreference[exerciseId].restSec;
export const getReport = ({ errorStore }) => errorStore.getState().report;

export function failNextRequest({ services }, code) {
  jest.spyOn(services.api, 'sendRequest').mockRejectedValueOnce(new AppError(code, code));
}
