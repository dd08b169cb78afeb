import {
  WEEKDAY_NAMES,
  formatCount,
  getAerobicNouns,
  pickAnswers,
  proposeSessionMix,
} from '@kilomile/domain';
import { Button } from '../../../components/index.js';
import { useIsPremium } from '../../../hooks/usePremium.js';
import { useProfile, useRecordList } from '../../../hooks/useRecords.js';
import { useUndoableChange } from '../../calendar/useUndoableChange.js';
import { Offer } from './Offer.jsx';

export function SessionMixOffer({ week, today }) {
  const isPremium = useIsPremium();
  const profile = useProfile();
  const applyChange = useUndoableChange();
  const mix = proposeSessionMix({
    weeks: useRecordList('week'),
    sessions: useRecordList('session'),
    runLogs: useRecordList('runLog'),
    today,
  });
  if (!mix || !isPremium) return null;

  // Offline, the weeks keep their old mix until the next sync.
  const { liftsPerWeek, runsPerWeek } = mix.changes;
  if (profile.liftsPerWeek === liftsPerWeek && profile.runsPerWeek === runsPerWeek) return null;

  const nounsByKind = { lift: 'lift', run: getAerobicNouns(week).session };
  const mixText = `${formatCount(liftsPerWeek, 'lift')} and ${formatCount(runsPerWeek, nounsByKind.run)}`;
  const freeDayText =
    'unusedDay' in mix ? ` This one keeps ${WEEKDAY_NAMES[mix.unusedDay]}s free.` : '';
  const createUpdate = (changes) => ({ op: 'updateProfile', payload: { date: today, changes } });
  const acceptMix = () =>
    applyChange({
      message: `Your weeks now have ${mixText}`,
      operations: [createUpdate(mix.changes)],
      undoOperations: [createUpdate(pickAnswers(profile, Object.keys(mix.changes)))],
    });

  return (
    <Offer
      noticeId={`session-mix:${liftsPerWeek}:${runsPerWeek}`}
      date={null}
      icon="shuffle"
      title="A mix that fits better?"
      message={`You left out ${mix.skippedKinds.map((kind) => `${nounsByKind[kind]}s`).join(' and ')} two weeks in a row. A week that you can finish earns more progress.${freeDayText}`}
    >
      <Button isCompact label={`Plan ${mixText}`} variant="secondary" onPress={acceptMix} />
    </Offer>
  );
}
