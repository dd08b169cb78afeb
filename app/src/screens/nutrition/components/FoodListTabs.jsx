import { ScrollView, StyleSheet } from 'react-native';
import { SCREEN_MARGIN, SPACING } from '../../../theme/index.js';
import { OptionPill } from './OptionPill.jsx';

const LIST_LABELS = { recent: 'Recent', ownFoods: 'My foods', ownRecipes: 'My recipes' };

/** `listName` is null while search results are shown. */
export function FoodListTabs({ listName, onChange, onQuickEntry }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.tabs}
    >
      {Object.entries(LIST_LABELS).map(([name, label]) => (
        <OptionPill
          key={name}
          label={label}
          isSelected={name === listName}
          onPress={() => onChange(name)}
        />
      ))}
      <OptionPill label="Quick kcal" onPress={onQuickEntry} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  tabs: { gap: SPACING.xs, paddingHorizontal: SCREEN_MARGIN },
});
