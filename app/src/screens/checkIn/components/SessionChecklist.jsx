import { toggleItem } from '@kilomile/domain';
import { HERO_TONES, HeroCard, Row } from '../../../components/index.js';
import { SessionTile } from './SessionTile.jsx';

/** `value` holds the ids of the sessions that the athlete marked done without logging them. */
export function SessionChecklist({ sessions, standIns, doneCount, value, onChange }) {
  const isComplete = doneCount === sessions.length;
  return (
    <HeroCard
      tone={HERO_TONES.lift}
      icon={isComplete ? 'trophy' : 'checkmark-done'}
      overline="Your sessions"
      title={`${doneCount} of ${sessions.length} done`}
      message={isComplete ? 'Nothing missed. Well done.' : 'Did one without logging it? Tap it.'}
    >
      <Row isWrapping align="stretch">
        {sessions.map((session) => (
          <SessionTile
            key={session.id}
            session={session}
            standIn={standIns.get(session.id)}
            isMarked={value.includes(session.id)}
            onToggle={() => onChange(toggleItem(value, session.id))}
          />
        ))}
      </Row>
    </HeroCard>
  );
}
