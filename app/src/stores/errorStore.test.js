import { AppError } from '@kilomile/domain';
import { createErrorStore } from './errorStore.js';

const TIMEOUT_ERROR = new AppError('timeout', 'That took too long.');
const REFUSAL_ERROR = new AppError('invalid_input', 'That change isn’t allowed.');

function showTwoErrors(firstError, secondError) {
  const { getState } = createErrorStore();
  const retryFirst = jest.fn();
  const retrySecond = jest.fn();
  getState().showError(firstError, { onRetry: retryFirst });
  getState().showError(secondError, { onRetry: retrySecond });
  return { getState, retryFirst, retrySecond };
}

beforeEach(() => jest.useFakeTimers());

test('keeps the open error when another one arrives', () => {
  const { getState } = showTwoErrors(TIMEOUT_ERROR, REFUSAL_ERROR);

  expect(getState().report.error).toBe(TIMEOUT_ERROR);
});

test('shows the waiting error after the open one has closed', () => {
  const { getState } = showTwoErrors(TIMEOUT_ERROR, REFUSAL_ERROR);

  getState().dismissError();
  jest.advanceTimersByTime(300);

  expect(getState().report.error).toBe(REFUSAL_ERROR);
});

test('does not retry the waiting error on a double tap', () => {
  const { getState, retrySecond } = showTwoErrors(TIMEOUT_ERROR, REFUSAL_ERROR);

  getState().retryError();
  getState().retryError();

  expect(retrySecond).not.toHaveBeenCalled();
});

test('retries all failures with the same message at once', () => {
  const { getState, retryFirst, retrySecond } = showTwoErrors(TIMEOUT_ERROR, TIMEOUT_ERROR);

  getState().retryError();

  expect(retryFirst).toHaveBeenCalledTimes(1);
  expect(retrySecond).toHaveBeenCalledTimes(1);
});
