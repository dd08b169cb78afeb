import { getRunNoun } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button, Row } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { StartRunButton } from '../../recording/components/StartRunButton.jsx';
import { useIsRecording } from '../../recording/useIsRecording.js';

const LOG_VARIANTS = { run: 'secondary', secondary: 'secondary', onRun: 'onRunSecondary' };

/** Starts the planned `session` or a free run, or opens the form for typing its result. */
export function RunButtons({ session, variant = 'run', startLabel, onLog }) {
  const navigation = useNavigation();
  const today = useToday();
  const isRecording = useIsRecording(session);
  const params = session ? { sessionId: session.id } : { date: today, focus: 'easy' };

  return (
    <Row isWrapping>
      <StartRunButton
        session={session}
        label={startLabel ?? `Start ${getRunNoun(session)}`}
        variant={variant}
        style={styles.startButton}
      />
      {!isRecording && (
        <Button
          label={session ? `Log this ${getRunNoun(session)}` : 'Log a run'}
          variant={LOG_VARIANTS[variant]}
          onPress={onLog ?? (() => navigation.navigate('RunLog', params))}
          style={styles.logButton}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  startButton: { flexGrow: 4 },
  logButton: { flexGrow: 1 },
});
