import { AppError } from '@kilomile/domain';
import isDeepEqual from 'fast-deep-equal';
import pLimit from 'p-limit';

/**
 * Returns `publishContent()`, which passes the result of `readContent` to the async `showContent`
 * if it has changed and is not undefined. Both run after the caller has returned, one call at a
 * time. A series of failures shows `failureMessage` once.
 */
export function createPublisher({ readContent, showContent, failureMessage, errorStore }) {
  const enqueueTask = pLimit(1);
  let shownContent;
  let hasFailed = false;

  async function showChangedContent() {
    try {
      const content = readContent();
      if (content === undefined || isDeepEqual(content, shownContent)) return;
      await showContent(content);
      shownContent = content;
      hasFailed = false;
    } catch (cause) {
      const error = new AppError('widget_failed', failureMessage, { cause });
      if (!hasFailed) errorStore.getState().showError(error, { onRetry: retryPublishing });
      hasFailed = true;
    }
  }

  function publishContent() {
    enqueueTask(showChangedContent);
  }

  function retryPublishing() {
    hasFailed = false;
    publishContent();
  }

  return publishContent;
}
