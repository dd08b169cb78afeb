import { normalizeEmail } from '@kilomile/domain';
import { StyleSheet } from 'react-native';
import { Button, EmptyState, Screen, formatEmail } from '../../../components/index.js';

export function SentConfirmation({ email, onDone }) {
  return (
    <Screen footer={<Button label="Done" onPress={onDone} />} contentStyle={styles.content}>
      <EmptyState
        illustration="mail"
        title="Message sent"
        message={`Thanks. We’ll reply to ${formatEmail(normalizeEmail(email))}.`}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
