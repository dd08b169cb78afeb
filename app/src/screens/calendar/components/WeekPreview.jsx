import { compareProposedSessions, getSessionTitle } from '@kilomile/domain';
import { DividedList, EmptyState, Note } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { PreviewRow } from './PreviewRow.jsx';

/** Lists what is to come if a week's `sessions` become `proposedSessions`. */
export function WeekPreview({ sessions, proposedSessions, showsExercises = false }) {
  const today = useToday();
  const { entries, droppedSessions } = compareProposedSessions({
    sessions,
    proposedSessions,
    today,
  });

  return (
    <>
      {droppedSessions.length > 0 && (
        <Note icon="play-skip-forward-circle" color="run">
          {`Left out: ${droppedSessions.map(getSessionTitle).join(' · ')}`}
        </Note>
      )}
      {entries.length === 0 && (
        <EmptyState
          illustration="rest"
          title="Time to rest"
          message="No more training that week. Your plan resumes the following Monday."
        />
      )}
      <DividedList>
        {entries.map((entry) => (
          <PreviewRow key={entry.session.id} entry={entry} showsExercises={showsExercises} />
        ))}
      </DividedList>
    </>
  );
}
