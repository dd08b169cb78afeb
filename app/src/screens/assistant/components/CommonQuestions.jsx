import { listChatSuggestions } from '@kilomile/domain';
import { useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useToday } from '../../../hooks/useToday.js';
import { useRecordStore } from '../../../stores/AppContext.js';
import { SCREEN_MARGIN, SPACING } from '../../../theme/index.js';
import { SuggestionChip } from './SuggestionChip.jsx';

export function CommonQuestions({ assistant, sessionId, isDisabled, onSend }) {
  const today = useToday();
  const records = useRecordStore((state) => state.records);
  const suggestions = useMemo(
    () => listChatSuggestions({ assistant, records, today, sessionId }),
    [assistant, records, today, sessionId],
  );

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {suggestions.map((suggestion) => (
        <SuggestionChip
          key={suggestion.text}
          label={suggestion.text}
          isDisabled={isDisabled}
          onPress={() => onSend(suggestion)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN, marginVertical: -SPACING.xs },
  content: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
});
