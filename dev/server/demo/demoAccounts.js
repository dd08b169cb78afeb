import { randomBytes } from 'node:crypto';
import {
  DAYS_PER_WEEK,
  addDays,
  countDaysBetween,
  getDateInTimeZone,
  getWeekStart,
  getWeekdayIndex,
  listDates,
} from '@kilomile/domain';
import { buildServer } from '@kilomile/server/src/buildServer.js';
import { createApiAthlete } from '../apiAthlete.js';
import { setPremium } from '../devPremium.js';
import { createFakeDependencies } from '../fakeDependencies.js';
import { saveChickenLunch } from './chickenLunch.js';
import { createDemoProfile } from './demoProfile.js';
import { checkInOnSunday, logDay } from './simulateDays.js';

const DAY_MS = 24 * 3_600_000;
const DEMO_STREAK_LENGTH = 5;
const LAST_GRACE_WEEKDAY = 2;

function createHistoryScenario({ today, weekCount }) {
  return {
    startDate: addDays(getWeekStart(today), -weekCount * DAYS_PER_WEEK),
    lastLoggedDate: addDays(today, -1),
  };
}

// Until Wednesday, last week's check-in is still open. From Thursday, this week's training is over.
function createDueCheckInScenario({ today }) {
  const history = createHistoryScenario({ today, weekCount: 2 });
  const weekdayIndex = getWeekdayIndex(today);
  if (weekdayIndex <= LAST_GRACE_WEEKDAY)
    return { ...history, openWeekId: addDays(getWeekStart(today), -DAYS_PER_WEEK) };

  const availableDays = [0, 1, 2, 3, 4, 5].filter((day) => day <= weekdayIndex);
  return {
    ...history,
    lastLoggedDate: today,
    openWeekId: getWeekStart(today),
    profile: { availableDays },
  };
}

const SCENARIOS = {
  new: ({ today }) => ({ startDate: today, hasProfile: false }),
  free: ({ today }) => ({ startDate: today }),
  premium: ({ today, weekCount = 12 }) => createHistoryScenario({ today, weekCount }),
  checkInDue: createDueCheckInScenario,
  streak: ({ today }) => ({
    startDate: addDays(today, -DEMO_STREAK_LENGTH),
    lastLoggedDate: addDays(today, -1),
  }),
};

/**
 * Creates the demo account `name` by simulating its history, up to `now`, on the real routes.
 * Returns its credentials. `weekCount` sets the length of the premium account's history.
 */
export async function createDemoAccount({ pool, now, name, timeZone, profileChanges, weekCount }) {
  const dependencies = createFakeDependencies({ pool });
  const api = { ...dependencies, server: buildServer(dependencies) };
  const today = getDateInTimeZone(now, timeZone);
  const {
    startDate,
    lastLoggedDate,
    openWeekId,
    profile,
    hasProfile = true,
  } = SCENARIOS[name]({ today, weekCount });
  const setClockDate = (date) =>
    api.clock.setNow(now.getTime() + countDaysBetween(today, date) * DAY_MS);

  setClockDate(startDate);
  const athlete = await createApiAthlete(api, {
    email: `alex.${randomBytes(3).toString('hex')}@example.com`,
  });
  if (hasProfile) {
    const changes = { ...createDemoProfile({ today, timeZone }), ...profile, ...profileChanges };
    await athlete.applyOperation('updateProfile', { date: startDate, changes });
  }
  if (!lastLoggedDate) return athlete.credentials;

  setClockDate(today);
  await setPremium(api, { userId: athlete.credentials.userId, isPremium: true });
  setClockDate(startDate);
  await athlete.callRoute('/plan/generate');

  for (const date of listDates(startDate, countDaysBetween(startDate, lastLoggedDate) + 1)) {
    setClockDate(date);
    await athlete.syncOperations();
    await logDay(athlete, { date, now: api.clock.getNow() });
    if (getWeekStart(date) !== openWeekId) await checkInOnSunday(athlete, date);
  }
  setClockDate(today);
  await athlete.syncOperations();
  if (lastLoggedDate < today) await saveChickenLunch(athlete, today);
  return athlete.credentials;
}
