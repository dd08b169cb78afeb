import { isSessionCompleted, toggleItem } from '@kilomile/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, DividedList } from '../../../components/index.js';
import { SPACING } from '../../../theme/index.js';
import { QuestionCard } from './QuestionCard.jsx';
import { SessionCheckRow } from './SessionCheckRow.jsx';

/** `value` holds the ids of the sessions that the athlete marked done without logging them. */
export function SessionChecklist({ sessions, standIns, doneCount, value, onChange }) {
  const hasUnloggedSession = sessions.some(
    (session) => !isSessionCompleted(session) && !standIns.has(session.id),
  );
  const [isExpanded, setIsExpanded] = useState(hasUnloggedSession);

  return (
    <QuestionCard
      icon="checkmark-done"
      color="success"
      title="Your sessions"
      status={`${doneCount} of ${sessions.length} done`}
      isExpanded={isExpanded}
      onToggle={() => setIsExpanded(!isExpanded)}
      contentStyle={styles.content}
    >
      {hasUnloggedSession && (
        <AppText variant="caption" color="textSecondary" style={styles.hint}>
          Did one without logging it? Tap to mark it done.
        </AppText>
      )}
      <DividedList>
        {sessions.map((session) => (
          <SessionCheckRow
            key={session.id}
            session={session}
            standIn={standIns.get(session.id)}
            isMarked={value.includes(session.id)}
            onToggle={() => onChange(toggleItem(value, session.id))}
          />
        ))}
      </DividedList>
    </QuestionCard>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingVertical: 0 },
  hint: { paddingTop: SPACING.md },
});
