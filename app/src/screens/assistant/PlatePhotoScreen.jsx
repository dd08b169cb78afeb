import {
  EXTRAS_SLOT,
  assignItemIds,
  findNextMeal,
  isMealEatenOrSkipped,
  listDayMeals,
} from '@kilomile/domain';
import { useState } from 'react';
import { ConfirmSheet, Screen, ScreenHeader } from '../../components/index.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';
import { LogBar } from '../nutrition/components/LogBar.jsx';
import { MealSlotControl } from '../nutrition/components/MealSlotControl.jsx';
import { useMeal } from '../nutrition/hooks/useMeal.js';
import { useMealEditor } from '../nutrition/hooks/useMealEditor.js';
import { describeLogTarget } from '../nutrition/mealText.js';
import { PhotoActions } from './components/PhotoActions.jsx';
import { PhotoPreview } from './components/PhotoPreview.jsx';
import { PhotoStatus } from './components/PhotoStatus.jsx';
import { PlateItems } from './components/PlateItems.jsx';
import { usePhotoAnalysis } from './hooks/usePhotoAnalysis.js';

function chooseSlot(meals) {
  const meal = findNextMeal(meals) ?? meals.find((other) => !isMealEatenOrSkipped(other));
  return meal?.slot ?? EXTRAS_SLOT;
}

/** Takes the params `{ date, slot }`, where `slot` is optional. */
export function PlatePhotoScreen({ navigation, route }) {
  const { date } = route.params;
  const today = useToday();
  const nextSlot = useRecords((records) => chooseSlot(listDayMeals(records.meal, date)));
  const [slot, setSlot] = useState(route.params.slot ?? nextSlot);
  const meal = useMeal({ date, slot });
  const { logDish } = useMealEditor(meal);
  const [items, setItems] = useState([]);
  const { stage, imageBase64, pickPhoto } = usePhotoAnalysis('/photo/analyze', (result) =>
    setItems(assignItemIds(result.items)),
  );
  const isReviewing = items.length > 0;
  const { discardSheetProps, leaveScreen } = useDiscardGuard(isReviewing);

  const [saveItems] = useAsyncAction(async () => {
    // The button can still be tapped while the screen slides away.
    if (navigation.isFocused()) await logDish({ items }, leaveScreen);
  });
  const addManually = () => navigation.popTo('AddFood', { date, slot });

  const header = (
    <ScreenHeader
      hasBackButton
      overline={isReviewing && describeLogTarget(meal, { today })}
      title="Plate photo"
    />
  );
  const footer = isReviewing ? (
    <LogBar meal={meal} items={items} isPlanning={date > today} onSave={saveItems} />
  ) : (
    <PhotoActions stage={stage} onPickPhoto={pickPhoto} onAddManually={addManually} />
  );

  return (
    <Screen header={header} footer={footer}>
      {imageBase64 && (
        <PhotoPreview subject="plate" imageBase64={imageBase64} isCompact={isReviewing} />
      )}
      {!isReviewing && <PhotoStatus subject="plate" stage={stage} />}
      {isReviewing && date <= today && <MealSlotControl slot={slot} onChange={setSlot} />}
      {isReviewing && <PlateItems items={items} onChange={setItems} />}
      <ConfirmSheet
        {...discardSheetProps}
        title="Discard this plate?"
        message="Its foods haven’t been saved to a meal."
        confirmLabel="Discard plate"
      />
    </Screen>
  );
}
