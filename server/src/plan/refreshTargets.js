import {
  DAYS_PER_WEEK,
  addDays,
  areTargetsEqual,
  createDeletion,
  createTargetsRecord,
  createUpsert,
  findEffectiveRecord,
  getWeekStart,
} from '@kilomile/domain';
import { targetsRepository } from '../profile/targetsRepository.js';
import { saveChanges } from '../records/recordStorage.js';

/**
 * Makes the targets from `today` on agree with `profile`. They drift with age and race phase, and
 * when an older profile change arrives after a newer one.
 */
export async function refreshTargets(client, { userId, profile, today }) {
  const storedTargets = await targetsRepository.listEffectiveFrom(client, userId, today);
  const isOutdated = (targets) =>
    targets.effectiveDate > today &&
    !areTargetsEqual(targets, createTargetsRecord(profile, targets.effectiveDate));
  const changes = storedTargets.filter(isOutdated).map(({ id }) => createDeletion('targets', id));
  const targetsList = storedTargets.filter((targets) => !isOutdated(targets));

  for (const date of [today, addDays(getWeekStart(today), DAYS_PER_WEEK)]) {
    const targets = createTargetsRecord(profile, date);
    const effectiveTargets = findEffectiveRecord(targetsList, date);
    if (effectiveTargets && areTargetsEqual(effectiveTargets, targets)) continue;
    targetsList.push(targets);
    changes.push(createUpsert('targets', targets));
  }
  await saveChanges(client, userId, changes);
}
