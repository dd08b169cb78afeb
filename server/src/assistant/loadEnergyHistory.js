import {
  LIFT_INSIGHT_DAY_COUNT,
  addDays,
  countDaysBetween,
  createUpserts,
  getFirstEnergyDate,
  listDates,
} from '@kilomile/domain';
import { mealRepository } from '../nutrition/mealRepository.js';
import { targetsRepository } from '../profile/targetsRepository.js';
import { weighInRepository } from '../profile/weighInRepository.js';
import { runLogRepository } from '../training/runLogRepository.js';
import { setLogRepository } from '../training/setLogRepository.js';

/** Returns, as changes, the earlier records that the stalled-lift rules read. Their number is bounded. */
export async function loadEnergyHistory(client, { userId, today }) {
  const startDate = getFirstEnergyDate(today);
  const dates = listDates(startDate, countDaysBetween(startDate, today) + 1);
  const firstLogDate = addDays(today, -LIFT_INSIGHT_DAY_COUNT);
  return createUpserts({
    targets: await targetsRepository.listEffectiveFrom(client, userId, startDate),
    meal: await mealRepository.listBetween(client, userId, { startDate, endDate: today }),
    weighIn: await weighInRepository.findByIds(client, userId, dates),
    setLog: await setLogRepository.listFrom(client, userId, firstLogDate),
    runLog: await runLogRepository.listFrom(client, userId, firstLogDate),
  });
}
