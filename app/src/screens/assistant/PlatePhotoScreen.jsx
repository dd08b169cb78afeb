import { formatRelativeDay } from '@kilomile/domain';
import { Button, ConfirmSheet, Screen, ScreenHeader } from '../../components/index.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useToday } from '../../hooks/useToday.js';
import { useCelebrateMealDay } from '../celebration/useCelebrateMealDay.js';
import { PhotoActions } from './components/PhotoActions.jsx';
import { PhotoPreview } from './components/PhotoPreview.jsx';
import { PhotoStatus } from './components/PhotoStatus.jsx';
import { PlateItems } from './components/PlateItems.jsx';
import { PlateMealChoice } from './components/PlateMealChoice.jsx';
import { usePlateAnalysis } from './hooks/usePlateAnalysis.js';
import { usePlateMeal } from './hooks/usePlateMeal.js';

/** Takes the params `{ date, slot }`, where `slot` is optional. */
export function PlatePhotoScreen({ navigation, route }) {
  const today = useToday();
  const { stage, imageBase64, items, pickPhoto, setItems } = usePlateAnalysis();
  const { meal, isReplacing, selectSlot, setIsReplacing, savePlate } = usePlateMeal(route.params);
  const celebrateMealDay = useCelebrateMealDay();
  const isReviewing = stage === 'review';
  const { discardSheetProps, leaveScreen } = useDiscardGuard(isReviewing);

  const [saveItems] = useAsyncAction(async () => {
    // The button can still be tapped while the screen slides away.
    if (!navigation.isFocused() || !(await savePlate(items))) return;
    leaveScreen();
    await celebrateMealDay(meal.date);
  });
  const addManually = () => navigation.replace('AddFood', { date: meal.date, slot: meal.slot });

  const header = (
    <ScreenHeader
      hasBackButton
      overline={formatRelativeDay(meal.date, today)}
      title="Plate photo"
    />
  );
  const footer = isReviewing ? (
    <Button
      label={isReplacing ? `Save as ${meal.slot}` : `Add to ${meal.slot}`}
      onPress={saveItems}
    />
  ) : (
    <PhotoActions stage={stage} onPickPhoto={pickPhoto} onAddManually={addManually} />
  );

  return (
    <Screen header={header} footer={footer}>
      {imageBase64 && <PhotoPreview imageBase64={imageBase64} isCompact={isReviewing} />}
      {!isReviewing && <PhotoStatus stage={stage} />}
      {isReviewing && (
        <PlateMealChoice
          meal={meal}
          isReplacing={isReplacing}
          onSelectSlot={selectSlot}
          onChangeReplacing={setIsReplacing}
        />
      )}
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
