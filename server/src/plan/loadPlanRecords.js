import {
  HISTORY_DAY_COUNT,
  REPLAYED_WEEK_COUNT,
  addDays,
  createRecordSet,
  createUpserts,
  getWeekStart,
} from '@kilomile/domain';
import { runZonesRepository } from '../profile/runZonesRepository.js';
import { targetsRepository } from '../profile/targetsRepository.js';
import { activityLogRepository, activityPlanRepository } from '../training/activityRepositories.js';
import { exercisePreferenceRepository } from '../training/exercisePreferenceRepository.js';
import { customExerciseRepository, routineRepository } from '../training/routineRepositories.js';
import { runLogRepository } from '../training/runLogRepository.js';
import { sessionRepository } from '../training/sessionRepository.js';
import { setLogRepository } from '../training/setLogRepository.js';
import { checkInRepository } from './checkInRepository.js';
import { weekRepository } from './weekRepository.js';

// A draft's session can be done this long before its week.
const EARLY_START_DAY_COUNT = 14;
// Week changes compares with the targets from before a check-in, which can be a week early.
const EARLIER_TARGETS_DAY_COUNT = 8;

function getFirstLoadedDate(firstWeek, today) {
  const dayCount = firstWeek?.index > 1 ? EARLY_START_DAY_COUNT : HISTORY_DAY_COUNT;
  return addDays(firstWeek?.startDate ?? getWeekStart(today), -dayCount);
}

/** Loads the record set that the planner works on. Its size does not grow with the history. */
export async function loadPlanRecords(
  client,
  { userId, profile, today, weekCount = REPLAYED_WEEK_COUNT },
) {
  const weeks = await weekRepository.listLatest(client, userId, weekCount);
  const firstDate = getFirstLoadedDate(weeks.at(-1), today);
  const firstTargetsDate = addDays(getWeekStart(today), -EARLIER_TARGETS_DAY_COUNT);

  const valuesByType = {
    profile: [profile],
    week: weeks,
    checkIn: await checkInRepository.findByIds(
      client,
      userId,
      weeks.map((week) => week.id),
    ),
    session: await sessionRepository.listFrom(client, userId, firstDate),
    setLog: await setLogRepository.listFrom(client, userId, firstDate),
    runLog: await runLogRepository.listFrom(client, userId, firstDate),
    activityLog: await activityLogRepository.listFrom(client, userId, firstDate),
    activityPlan: await activityPlanRepository.listAll(client, userId),
    runZones: await runZonesRepository.listEffectiveFrom(client, userId, today),
    targets: await targetsRepository.listEffectiveFrom(client, userId, firstTargetsDate),
    exercisePreference: await exercisePreferenceRepository.listAll(client, userId),
    routine: await routineRepository.listAll(client, userId),
    customExercise: await customExerciseRepository.listAll(client, userId),
  };
  return createRecordSet(createUpserts(valuesByType));
}
