import { formatSessionReference } from '@kilomile/domain';
import { Banner, Button } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { useRecoverableSessions } from '../useRecoverableSessions.js';
import { useSheetState } from '../useSheetState.js';
import { RearrangeSheet } from './RearrangeSheet.jsx';

function describeMissedSessions(sessions, today) {
  if (sessions.length > 1) return `You missed ${sessions.length} sessions`;
  return `You missed ${formatSessionReference(sessions[0], today)}`;
}

export function MissedBanner({ week, nearbySessions }) {
  const today = useToday();
  const sheet = useSheetState();
  const missedSessions = useRecoverableSessions(week, nearbySessions);

  return (
    <>
      {missedSessions.length > 0 && (
        <Banner
          icon="shuffle"
          title={describeMissedSessions(missedSessions, today)}
          message="It happens. See what still fits."
        >
          <Button
            label="Rearrange my week"
            isCompact
            onPress={() => sheet.openSheet({ week, sessions: nearbySessions })}
          />
        </Banner>
      )}
      {sheet.value && (
        <RearrangeSheet isOpen={sheet.isOpen} {...sheet.value} onClose={sheet.closeSheet} />
      )}
    </>
  );
}
