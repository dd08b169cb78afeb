import { MEAL_SLOT_LABELS, getMealName, isMealPending, listMealsAndExtras } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { DividedList, ListRow, Sheet } from '../../../components/index.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { MealActionButton } from '../components/MealActionButton.jsx';
import { useMealEditor } from '../hooks/useMealEditor.js';
import { SLOT_ICONS } from '../slotIcons.js';

function describeMove(targetMeal) {
  if (isMealPending(targetMeal)) return `In place of ${getMealName(targetMeal)}`;
  return targetMeal.checked ? `Added to ${getMealName(targetMeal)}` : 'Nothing logged yet';
}

/** Moves the foods of an eaten `meal` that was logged in the wrong slot, and leaves its screen. */
export function MoveMealButton({ meal }) {
  const navigation = useNavigation();
  const { moveItems } = useMealEditor(meal);
  const mealsById = useRecords((records) => records.meal);
  const [isOpen, setIsOpen] = useState(false);
  const targetMeals = listMealsAndExtras(mealsById, meal.date).filter(({ id }) => id !== meal.id);

  function moveToMeal(targetMeal) {
    // The rows of a closing sheet can still be tapped.
    if (isOpen) moveItems(targetMeal, navigation.goBack);
    setIsOpen(false);
  }

  return (
    <>
      <MealActionButton
        icon="swap-vertical"
        label="Move"
        aria-label="Move to another meal"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title="Which meal was it?" onClose={() => setIsOpen(false)}>
        <DividedList>
          {targetMeals.map((targetMeal) => (
            <ListRow
              key={targetMeal.id}
              icon={SLOT_ICONS[targetMeal.slot]}
              color="success"
              title={MEAL_SLOT_LABELS[targetMeal.slot]}
              subtitle={describeMove(targetMeal)}
              onPress={() => moveToMeal(targetMeal)}
            />
          ))}
        </DividedList>
      </Sheet>
    </>
  );
}
