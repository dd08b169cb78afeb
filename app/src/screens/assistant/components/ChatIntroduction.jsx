import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '../../../components/index.js';
import { SCREEN_MARGIN, SPACING } from '../../../theme/index.js';
import { ASSISTANT_DETAILS } from '../assistantDetails.js';
import { useModelConsent } from '../hooks/useModelConsent.js';
import { ConsentNote } from './ConsentNote.jsx';
import { EarlierMessagesButton } from './EarlierMessagesButton.jsx';

export function ChatIntroduction({ assistant }) {
  const { illustration, greeting, introduction } = ASSISTANT_DETAILS[assistant];
  const { needsConsent } = useModelConsent();

  return (
    <ScrollView keyboardDismissMode="on-drag" contentContainerStyle={styles.content}>
      {needsConsent ? (
        <ConsentNote />
      ) : (
        <EmptyState illustration={illustration} title={greeting} message={introduction} />
      )}
      <EarlierMessagesButton assistant={assistant} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.sm,
  },
});
