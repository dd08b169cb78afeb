import { RACE_DISTANCES, getSessionTitle } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { Button, getSessionAppearance, HERO_TONES, HeroCard } from '../../../components/index.js';
import { useOpenSession } from '../../../hooks/useOpenSession.js';
import { useProfile, useRecord } from '../../../hooks/useRecords.js';
import { FinishLine } from './FinishLine.jsx';
import { SessionStats } from './SessionStats.jsx';

const KIND_LABELS = { lift: 'Strength', run: 'Running' };

function getHeadings({ session, week, raceGoal }) {
  const isGoalRace = session.focus === 'race' && raceGoal?.date === session.date;
  const category = isGoalRace ? 'Race day' : KIND_LABELS[session.kind];
  const status = {
    planned: week ? `Week ${week.index}` : 'Added by you',
    inProgress: 'In progress',
    done: 'Done',
  }[session.state];
  return {
    overline: `${category} · ${status}`,
    title: isGoalRace ? RACE_DISTANCES[raceGoal.distance].label : getSessionTitle(session),
  };
}

function getAction({ kind, state, focus }) {
  if (state === 'done') return { label: 'See result', icon: 'checkmark-circle' };
  if (kind === 'run') return { label: focus === 'race' ? 'Open race' : 'Open run', icon: 'play' };
  if (state === 'inProgress') return { label: 'Resume workout', icon: 'play' };
  return { label: 'Start workout', icon: 'play', shouldStart: true };
}

export function SessionHero({ session, context }) {
  const navigation = useNavigation();
  const openSession = useOpenSession();
  const profile = useProfile();
  const week = useRecord('week', session.weekId);

  const tone = HERO_TONES[session.state === 'done' ? 'success' : session.kind];
  const { label, icon, shouldStart } = getAction(session);

  function runAction() {
    if (shouldStart) navigation.navigate('Workout', { sessionId: session.id, shouldStart });
    else openSession(session);
  }

  return (
    <HeroCard
      tone={tone}
      icon={getSessionAppearance(session).icon}
      message={context}
      {...getHeadings({ session, week, raceGoal: profile.raceGoal })}
    >
      {session.focus === 'race' && <FinishLine color={tone.text} />}
      <SessionStats session={session} color={tone.text} />
      <Button label={label} icon={icon} variant={tone.buttonVariant} onPress={runAction} />
    </HeroCard>
  );
}
