import { AppError } from '@kilomile/domain';
import { createStore } from 'zustand/vanilla';

// The sheet closes between two reports, so that a double tap cannot answer both.
const NEXT_REPORT_DELAY_MS = 300;

/** Gives any thrown value a code and a message that can be shown to the athlete. */
export function convertToAppError(error) {
  if (error instanceof AppError) return error;
  return new AppError(
    'device_error',
    'This phone couldn’t finish that. Check that it has free storage.',
    { cause: error },
  );
}

/**
 * `report` is what the Error sheet shows: `{ error, key, onRetry, onDismiss }`, or null. That of a
 * refused operation also has its `subject` and `onDiscard`. Later reports wait for it to close. One
 * answer covers all reports with the same `key`, which defaults to the message.
 */
export function createErrorStore() {
  let waitingReports = [];

  return createStore((set, get) => {
    function showNextReport() {
      if (!get().report && waitingReports.length > 0) set({ report: waitingReports.shift() });
    }

    /** Closes the sheet, and returns the reports that its answer covers. */
    function closeReport() {
      const { report } = get();
      if (!report) return [];

      const duplicateReports = waitingReports.filter(({ key }) => key === report.key);
      waitingReports = waitingReports.filter(({ key }) => key !== report.key);
      set({ report: null });
      if (waitingReports.length > 0) setTimeout(showNextReport, NEXT_REPORT_DELAY_MS);
      return [report, ...duplicateReports];
    }

    return {
      report: null,

      showError(thrownValue, options) {
        const error = convertToAppError(thrownValue);
        waitingReports.push({ error, key: error.message, ...options });
        showNextReport();
      },

      /** Runs an async `task` that no tap started. A failure is reported, and Retry runs it again. */
      async runBackgroundTask(task) {
        try {
          await task();
        } catch (error) {
          get().showError(error, { onRetry: () => get().runBackgroundTask(task) });
        }
      },

      retryError: () => closeReport().forEach((report) => report.onRetry?.()),
      discardError: () => closeReport().forEach((report) => report.onDiscard?.()),
      dismissError: () => closeReport().forEach((report) => report.onDismiss?.()),

      dismissAllErrors() {
        waitingReports.forEach((report) => report.onDismiss?.());
        waitingReports = [];
        get().dismissError();
      },
    };
  });
}
