import { DAYS_PER_WEEK, addDays } from '../dates/dates.js';
import { roundToStep } from '../numbers/numbers.js';
import { calculateMean } from '../numbers/statistics.js';
import { findDerivedTargets } from '../nutrition/targets.js';
import { PROFILE_ID } from '../profile/profileOptions.js';
import { summarizeBodyWeight } from '../progress/bodyWeight.js';
import { createSeries } from '../progress/series.js';
import { listEnergyDays } from './energyDays.js';
import { describeMissingEvidence, measureEvidence } from './evidence.js';
import { estimateExpenditure } from './expenditure.js';
import { listLiftInsights } from './liftInsights.js';
import { listLongRunInsights, listNextWeekInsights } from './runInsights.js';
import { createTargetsOffer } from './targetsOffer.js';
import { findWeightGoal, forecastWeightGoal } from './weightGoal.js';
import { calculateDailyChangeKg, removeOutliers } from './weightTrend.js';

export const ENERGY_PERIODS = [
  { id: 'month', label: '4 weeks', weekCount: 4 },
  { id: 'quarter', label: '12 weeks', weekCount: 12 },
  { id: 'halfYear', label: '6 months', weekCount: 26 },
];

const ESTIMATE_STEP_KCAL = 10;
const RECENT_DAY_COUNT = 4 * DAYS_PER_WEEK;
const MIN_RATE_WEIGH_IN_COUNT = 3;

/** `weeklyChangeKg` is null without three recent weigh-ins that span a week. */
function summarizeWeight(days, { profile, today }) {
  const weighIns = days.filter((day) => day.weightKg !== null);
  const series = summarizeBodyWeight(weighIns, { startDate: days[0].date, weightUnit: 'kg' });
  const firstRecentDate = addDays(today, -RECENT_DAY_COUNT);
  const recentWeighIns = removeOutliers(weighIns).filter(({ date }) => date >= firstRecentDate);
  const hasRate =
    recentWeighIns.length >= MIN_RATE_WEIGH_IN_COUNT &&
    recentWeighIns.at(-1).date >= addDays(recentWeighIns[0].date, DAYS_PER_WEEK);
  return {
    trendKg: series?.points.at(-1).trend ?? profile.weightKg,
    weeklyChangeKg: hasRate ? calculateDailyChangeKg(recentWeighIns) * DAYS_PER_WEEK : null,
  };
}

function summarizeEstimate(days, { formulaKcal, today }) {
  const points = estimateExpenditure({ formulaKcal, days }).history.map((estimate) => ({
    date: estimate.date,
    value: roundToStep(estimate.kcal, ESTIMATE_STEP_KCAL),
    offsetKcal: roundToStep(estimate.kcal - formulaKcal, ESTIMATE_STEP_KCAL),
    trend: estimate.kcal,
    marginKcal: estimate.marginKcal,
  }));
  const loggedDays = days.filter((day) => day.eaten);
  return {
    kcal: points.at(-1).value,
    weekCount: Math.round(points.length / DAYS_PER_WEEK),
    intakeKcal: calculateMean(loggedDays.slice(-RECENT_DAY_COUNT), (day) => day.intakeKcal),
    seriesByPeriod: Object.fromEntries(
      ENERGY_PERIODS.map(({ id, weekCount }) => [
        id,
        createSeries(points, addDays(today, -weekCount * DAYS_PER_WEEK)),
      ]),
    ),
  };
}

/**
 * Summarises `records` from `getFirstEnergyDate(today)` on. `estimate` and `offer` are null while
 * there is `missingEvidence`, and `goal` without a goal weight. An insight is
 * `{ kind, title, detail }`.
 */
export function summarizeEnergy(records, today) {
  const profile = records.profile[PROFILE_ID];
  const targets = findDerivedTargets(records, today);
  const { formulaKcal } = targets.derivation;
  const days = listEnergyDays(records, today);
  const evidence = measureEvidence(days);
  const missingEvidence = describeMissingEvidence(evidence);
  const estimate = missingEvidence ? null : summarizeEstimate(days, { formulaKcal, today });
  const estimatedKcal = estimate?.kcal ?? null;
  const weight = summarizeWeight(days, { profile, today });
  const weightGoal = findWeightGoal(profile);

  return {
    targets,
    evidence,
    missingEvidence,
    estimate,
    weight,
    goal: weightGoal && forecastWeightGoal(weightGoal, { trendKg: weight.trendKg, targets, today }),
    offer: estimate && createTargetsOffer({ profile, targets, estimatedKcal, today }),
    insights: [
      ...listLiftInsights(records, { days, targets, estimatedKcal }),
      ...listLongRunInsights(records, days),
      ...listNextWeekInsights(records, today),
    ],
  };
}
