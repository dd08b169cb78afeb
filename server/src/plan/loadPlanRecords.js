import { addDays, createRecordSet, createUpserts, filterWeekSessions } from '@kilomile/domain';
import { runZonesRepository } from '../profile/runZonesRepository.js';
import { exercisePreferenceRepository } from '../training/exercisePreferenceRepository.js';
import { sessionRepository } from '../training/sessionRepository.js';
import { setLogRepository } from '../training/setLogRepository.js';
import { weekRepository } from './weekRepository.js';

// At most one week awaits its check-in, one is active and one is a draft.
const OPEN_WEEK_COUNT = 3;
// The ramp limit looks back 30 days from the week before the draft.
const SESSION_HISTORY_DAYS = 42;

/** Loads the record set that the planner works on. Its size does not grow with the history. */
export async function loadPlanRecords(client, { userId, profile, today }) {
  const weeks = await weekRepository.listLatest(client, userId, OPEN_WEEK_COUNT);
  const firstSessionDate = addDays(weeks[0]?.startDate ?? today, -SESSION_HISTORY_DAYS);
  const sessions = await sessionRepository.listFrom(client, userId, firstSessionDate);
  const openSessionIds = weeks
    .filter((week) => week.state !== 'closed')
    .flatMap((week) => filterWeekSessions(sessions, week.id))
    .map((session) => session.id);

  const valuesByType = {
    profile: [profile],
    week: weeks,
    session: sessions,
    setLog: await setLogRepository.listBySessionIds(client, userId, openSessionIds),
    runZones: await runZonesRepository.listEffectiveFrom(client, userId, today),
    exercisePreference: await exercisePreferenceRepository.listAll(client, userId),
  };
  return createRecordSet(createUpserts(valuesByType));
}
