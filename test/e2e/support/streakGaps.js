import { createOperation } from '@kilomile/dev/server/apiAthlete.js';
import { getStreakGapNoticeId, listDates } from '@kilomile/domain';
import { TODAY } from '../../factories/athletes.js';

const DAY_COUNT = 60;

/** Keeps the frozen and lost screens from covering a test that advances the clock. */
export function dismissStreakGaps(athlete) {
  return athlete.applyOperations(
    listDates(TODAY, DAY_COUNT).map((date) =>
      createOperation('dismissNotice', { noticeId: getStreakGapNoticeId({ date }) }),
    ),
  );
}
