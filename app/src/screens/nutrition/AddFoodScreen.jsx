import { hasItems, isExtras } from '@kilomile/domain';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import {
  Button,
  ConfirmSheet,
  IconButton,
  ScreenFrame,
  ScreenHeader,
  Sheet,
  useBottomInset,
} from '../../components/index.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { usePremiumGate } from '../../hooks/usePremium.js';
import { useToday } from '../../hooks/useToday.js';
import { SCREEN_MARGIN, SPACING } from '../../theme/index.js';
import { DescribeMealSheet } from '../assistant/components/DescribeMealSheet.jsx';
import { ChoiceSheet } from './components/ChoiceSheet.jsx';
import { CopyMealSheet } from './components/CopyMealSheet.jsx';
import { FoodChoiceList } from './components/FoodChoiceList.jsx';
import { FoodListTabs } from './components/FoodListTabs.jsx';
import { FoodSearchBox } from './components/FoodSearchBox.jsx';
import { LogBar } from './components/LogBar.jsx';
import { QuickEntryForm } from './components/QuickEntryForm.jsx';
import { useFoodSelection } from './hooks/useFoodSelection.js';
import { useMeal } from './hooks/useMeal.js';
import { useMealEditor } from './hooks/useMealEditor.js';
import { describeLogTarget, formatLogAction } from './mealText.js';

/** Logs foods as the meal of the route's `date` and `slot`, or with `isPlanning` adds to its plan. */
export function AddFoodScreen({ navigation, route }) {
  const today = useToday();
  const { date, slot } = route.params;
  const isPlanning = route.params.isPlanning || date > today;
  const meal = useMeal({ date, slot });
  const editor = useMealEditor(meal);
  const selection = useFoodSelection();
  const hasSelection = hasItems(selection.dish);
  const { discardSheetProps, leaveScreen } = useDiscardGuard(hasSelection);
  const runWithPremium = usePremiumGate();
  const bottomInset = useBottomInset();
  const [query, setQuery] = useState('');
  const [listName, setListName] = useState('recent');
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);

  function openSheet(name, choice) {
    Keyboard.dismiss();
    setSheet({ name, choice });
  }

  function showList(name) {
    setQuery('');
    setListName(name);
  }

  const [saveSelection] = useAsyncAction(async (...lastItems) => {
    // The buttons can still be tapped while the screen slides away.
    if (!navigation.isFocused()) return;
    closeSheet();
    const dish = { ...selection.dish, items: [...selection.dish.items, ...lastItems] };
    if (!isPlanning) await editor.logDish(dish, leaveScreen);
    else if (selection.copiedMeal) await editor.replacePlan(dish, leaveScreen);
    else await editor.addToPlan(dish.items, leaveScreen);
  });

  const [toggleSkip] = useAsyncAction(async () => {
    if (navigation.isFocused()) await editor.toggleSkip(leaveScreen);
  });

  function openPlatePhoto() {
    // Foods that are already selected wait here until the plate is logged.
    if (hasSelection) navigation.navigate('PlatePhoto', { date, slot });
    else navigation.replace('PlatePhoto', { date, slot });
  }

  function selectChoice(choice) {
    selection.saveChoice(choice);
    closeSheet();
  }

  function selectDescribedItems(items) {
    items.forEach(selection.saveChoice);
    showList('recent');
  }

  function selectMeal(copiedMeal) {
    selection.setCopiedMeal(copiedMeal);
    closeSheet();
  }

  const describeMeal = () => runWithPremium(() => openSheet('words'));
  const canSkip = !hasSelection && !isPlanning && !meal.checked && !isExtras(meal) && query === '';

  return (
    <ScreenFrame>
      <ScreenHeader
        hasBackButton
        overline={describeLogTarget(meal, {
          today,
          isPlanning: isPlanning && !selection.copiedMeal,
        })}
        title={isPlanning ? 'Add to the plan' : 'What did you have?'}
      />
      <View style={styles.search}>
        <FoodSearchBox query={query} onChange={setQuery}>
          <IconButton
            icon="mic-outline"
            label="Say or type it"
            fill="transparent"
            onPress={describeMeal}
          />
          {!isPlanning && (
            <IconButton
              icon="camera-outline"
              label="Photograph the plate"
              fill="transparent"
              onPress={() => runWithPremium(openPlatePhoto)}
            />
          )}
        </FoodSearchBox>
      </View>
      <FoodListTabs
        listName={query.trim() === '' ? listName : null}
        onChange={showList}
        onQuickEntry={() => openSheet('quick')}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.list}>
        <FoodChoiceList
          meal={meal}
          query={query.trim()}
          listName={listName}
          selection={selection}
          onEditChoice={(choice) => openSheet('choice', choice)}
          onCopyMeal={() => openSheet('copy')}
          onDescribeMeal={describeMeal}
        />
        <View style={[styles.footer, { paddingBottom: bottomInset }]}>
          {hasSelection && (
            <LogBar
              meal={meal}
              items={selection.dish.items}
              isPlanning={isPlanning}
              onSave={saveSelection}
            />
          )}
          {canSkip && (
            <Button
              label={meal.isSkipped ? `Don’t skip ${slot}` : `Skip ${slot}`}
              variant="secondary"
              isCompact
              onPress={toggleSkip}
            />
          )}
        </View>
      </KeyboardAvoidingView>
      <ChoiceSheet choice={sheet?.choice} onSave={selectChoice} onClose={closeSheet} />
      <Sheet
        isOpen={sheet?.name === 'quick'}
        icon="flash"
        color="run"
        title="Quick kcal"
        subtitle="Macros are optional"
        onClose={closeSheet}
      >
        <QuickEntryForm submitLabel={formatLogAction(meal, isPlanning)} onSubmit={saveSelection} />
      </Sheet>
      <CopyMealSheet
        isOpen={sheet?.name === 'copy'}
        meal={meal}
        onCopy={selectMeal}
        onClose={closeSheet}
      />
      <DescribeMealSheet
        isOpen={sheet?.name === 'words'}
        initialText={query}
        onFindItems={selectDescribedItems}
        onClose={closeSheet}
      />
      <ConfirmSheet
        {...discardSheetProps}
        title="Discard these foods?"
        message="They haven’t been saved to a meal."
        confirmLabel="Discard foods"
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.xs },
  list: { flex: 1 },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm },
});
