import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText, EmptyState } from '../../../components/index.js';
import { useIsPremium } from '../../../hooks/usePremium.js';
import { SCREEN_MARGIN, SPACING, useTheme } from '../../../theme/index.js';
import { ASSISTANT_DETAILS } from '../assistantDetails.js';
import { useModelConsent } from '../hooks/useModelConsent.js';
import { ChatStarters } from './ChatStarters.jsx';
import { ConsentNote } from './ConsentNote.jsx';
import { EarlierMessagesButton } from './EarlierMessagesButton.jsx';

export function ChatIntroduction({ assistant, outbox }) {
  const { colors } = useTheme();
  const { greeting, introduction } = ASSISTANT_DETAILS[assistant];
  const isPremium = useIsPremium();
  const { needsConsent } = useModelConsent();
  const canChat = isPremium && !needsConsent;

  return (
    <ScrollView
      // Resets the offset to which the consent note was scrolled.
      key={String(canChat)}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      style={[styles.scrollView, { borderColor: colors.border }]}
      contentContainerStyle={[styles.content, !canChat && styles.centered]}
    >
      {!isPremium && (
        <EmptyState
          illustration="search"
          title="No recent messages"
          message="Your questions and their answers appear here."
        />
      )}
      {needsConsent && <ConsentNote />}
      {canChat && (
        <>
          <View style={styles.heading}>
            <AppText role="heading" variant="subtitle">
              {greeting}
            </AppText>
            <AppText color="textSecondary">{introduction}</AppText>
          </View>
          <ChatStarters assistant={assistant} outbox={outbox} />
        </>
      )}
      <EarlierMessagesButton assistant={assistant} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginTop: SPACING.xs, borderTopWidth: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm },
  centered: { flexGrow: 1, justifyContent: 'center' },
  heading: { gap: SPACING.xs, marginTop: SPACING.sm },
});
