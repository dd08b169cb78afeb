import { MEAL_SLOT_LABELS, formatRelativeDay, hasItems } from '@kilomile/domain';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Row, ScreenFrame, ScreenHeader, Sheet } from '../../components/index.js';
import { useToday } from '../../hooks/useToday.js';
import { SCREEN_MARGIN, SPACING } from '../../theme/index.js';
import { useCelebrateMealDay } from '../celebration/useCelebrateMealDay.js';
import { AddFoodSheet } from './components/AddFoodSheet.jsx';
import { CopyMealSheet } from './components/CopyMealSheet.jsx';
import { FoodChoiceList } from './components/FoodChoiceList.jsx';
import { FoodSearchBox } from './components/FoodSearchBox.jsx';
import { MealSummaryBar } from './components/MealSummaryBar.jsx';
import { QuickEntryForm } from './components/QuickEntryForm.jsx';
import { ShortcutTile } from './components/ShortcutTile.jsx';
import { useMeal } from './hooks/useMeal.js';
import { useMealEditor } from './hooks/useMealEditor.js';
import { formatMealKcal } from './mealText.js';

/** Adds foods to the meal that the route's `date` and `slot` name. */
export function AddFoodScreen({ navigation, route }) {
  const { date, slot } = route.params;
  const today = useToday();
  const meal = useMeal({ date, slot });
  const editor = useMealEditor(meal);
  const celebrateMealDay = useCelebrateMealDay();
  const [query, setQuery] = useState('');
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  const createFood = () => navigation.navigate('CustomFood', { name: query.trim() });

  function openSheet(name, choice) {
    Keyboard.dismiss();
    setSheet({ name, choice });
  }

  function addItem(item) {
    // The buttons of a closing sheet can still be tapped.
    if (sheet) editor.addItems([item]);
    closeSheet();
    setQuery('');
  }

  function copyMeal(source) {
    if (sheet) editor.replaceDish(source);
    closeSheet();
  }

  function finishMeal() {
    navigation.goBack();
    celebrateMealDay(date);
  }

  const shortcuts = (
    <Row align="stretch" style={styles.shortcuts}>
      <ShortcutTile
        icon="flash"
        color="run"
        label="Quick kcal"
        onPress={() => openSheet('quick')}
      />
      <ShortcutTile
        icon="copy"
        color="lift"
        label="Copy a meal"
        onPress={() => openSheet('copy')}
      />
      <ShortcutTile icon="pricetag" color="success" label="New food" onPress={createFood} />
    </Row>
  );
  const overline = [formatRelativeDay(date, today), hasItems(meal) && formatMealKcal(meal)];

  return (
    <ScreenFrame>
      <ScreenHeader
        hasBackButton
        overline={overline.filter(Boolean).join(' · ')}
        title={MEAL_SLOT_LABELS[slot]}
      />
      <View style={styles.search}>
        <FoodSearchBox query={query} onChange={setQuery} />
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.list}>
        <FoodChoiceList
          query={query}
          header={query === '' ? shortcuts : null}
          onChoose={(choice) => openSheet('food', choice)}
          onCreateFood={createFood}
        />
      </KeyboardAvoidingView>
      {hasItems(meal) && <MealSummaryBar meal={meal} onDone={finishMeal} />}
      <AddFoodSheet choice={sheet?.choice} slot={slot} onAdd={addItem} onClose={closeSheet} />
      <Sheet
        isOpen={sheet?.name === 'quick'}
        icon="flash"
        color="run"
        title="Quick kcal"
        subtitle="Macros are optional"
        onClose={closeSheet}
      >
        <QuickEntryForm submitLabel={`Add to ${slot}`} onSubmit={addItem} />
      </Sheet>
      <CopyMealSheet
        isOpen={sheet?.name === 'copy'}
        meal={meal}
        onCopy={copyMeal}
        onClose={closeSheet}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.xs },
  list: { flex: 1 },
  shortcuts: { paddingVertical: SPACING.sm },
});
