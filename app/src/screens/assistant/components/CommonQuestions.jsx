import { ScrollView, StyleSheet } from 'react-native';
import { SCREEN_MARGIN, SPACING } from '../../../theme/index.js';
import { useChatSuggestions } from '../hooks/useChatSuggestions.js';
import { SuggestionChip } from './SuggestionChip.jsx';

export function CommonQuestions({ assistant, sessionId, isDisabled, onSend }) {
  const suggestions = useChatSuggestions(assistant, sessionId);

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
