import { AppError } from '@kilomile/domain';
import { createStore } from 'zustand/vanilla';

/** Gives any thrown value a code and a message that can be shown to the athlete. */
export function convertToAppError(error) {
  if (error instanceof AppError) return error;
  return new AppError(
    'device_error',
    'This phone couldn’t finish that. Check that it has free storage.',
    { cause: error },
  );
}

/** `report` is what the Error sheet shows: `{ error, onRetry, onDiscard }`, or null. */
export function createErrorStore() {
  return createStore((set) => ({
    report: null,
    showError: (error, { onRetry, onDiscard } = {}) =>
      set({ report: { error: convertToAppError(error), onRetry, onDiscard } }),
    dismissError: () => set({ report: null }),
  }));
}
