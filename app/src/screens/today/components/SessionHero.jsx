import { RACE_DISTANCES, isRide, isRunning } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { Button, HERO_TONES, HeroCard, getSessionAppearance } from '../../../components/index.js';
import { useOpenSession } from '../../../hooks/useOpenSession.js';
import { useProfile, useRecord } from '../../../hooks/useRecords.js';
import { useSessionTitle } from '../../../hooks/useSessionTitle.js';
import { AdjustLink } from '../../calendar/components/AdjustLink.jsx';
import { RunButtons } from '../../run/components/RunButtons.jsx';
import { FinishLine } from './FinishLine.jsx';
import { SessionStats } from './SessionStats.jsx';

const KIND_LABELS = { lift: 'Strength', run: 'Running' };

function getHeadings({ session, title, week, raceGoal }) {
  const isGoalRace = session.focus === 'race' && raceGoal?.date === session.date;
  const kindLabel = isRunning(session) ? KIND_LABELS[session.kind] : 'Endurance';
  const category = isGoalRace ? 'Race day' : kindLabel;
  const status = {
    planned: week ? `Week ${week.index}` : 'Added by you',
    inProgress: 'In progress',
    done: 'Done',
  }[session.state];
  return {
    overline: `${category} · ${status}`,
    title: isGoalRace ? RACE_DISTANCES[raceGoal.distance].label : title,
  };
}

function getAction({ kind, state }) {
  if (state === 'done') return { label: 'See result', icon: 'checkmark-circle' };
  if (kind === 'run') return { label: 'Open ride', icon: 'bicycle' };
  if (state === 'inProgress') return { label: 'Resume workout', icon: 'play' };
  return { label: 'Start workout', icon: 'play', shouldStart: true };
}

export function SessionHero({ session, context }) {
  const navigation = useNavigation();
  const openSession = useOpenSession();
  const profile = useProfile();
  const week = useRecord('week', session.weekId);
  const title = useSessionTitle(session);

  const tone = HERO_TONES[session.state === 'done' ? 'success' : session.kind];
  const { label, icon, shouldStart } = getAction(session);
  const isRunToDo = session.kind === 'run' && session.state !== 'done' && !isRide(session);

  function runAction() {
    if (shouldStart) navigation.navigate('Workout', { sessionId: session.id, shouldStart });
    else openSession(session);
  }

  return (
    <HeroCard
      tone={tone}
      icon={getSessionAppearance(session).icon}
      message={context}
      {...getHeadings({ session, title, week, raceGoal: profile.raceGoal })}
    >
      {session.focus === 'race' && <FinishLine color={tone.text} />}
      <SessionStats session={session} color={tone.text} />
      {isRunToDo ? (
        <RunButtons session={session} variant="onRun" />
      ) : (
        <Button label={label} icon={icon} variant={tone.buttonVariant} onPress={runAction} />
      )}
      <AdjustLink session={session} color={tone.text} />
    </HeroCard>
  );
}
