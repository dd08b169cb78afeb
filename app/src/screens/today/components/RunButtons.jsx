import { getRunNoun } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button, Row } from '../../../components/index.js';
import { StartRunButton } from '../../recording/components/StartRunButton.jsx';

/** Starts the planned run `session`, or opens the form for typing its result. */
export function RunButtons({ session }) {
  const navigation = useNavigation();
  const noun = getRunNoun(session);
  return (
    <Row isWrapping>
      <StartRunButton
        session={session}
        label={`Start ${noun}`}
        variant="onRun"
        style={styles.startButton}
      />
      <Button
        label={`Log this ${noun}`}
        variant="onRunSecondary"
        onPress={() => navigation.navigate('RunLog', { sessionId: session.id })}
        style={styles.logButton}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  startButton: { flexGrow: 4 },
  logButton: { flexGrow: 1 },
});
