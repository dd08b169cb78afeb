import { EXTRAS_SLOT } from '@kilomile/domain';
import { View } from 'react-native';
import { DividedList, SectionLabel } from '../../../components/index.js';
import { PortionRow } from '../../nutrition/components/PortionRow.jsx';
import { SelectionMark } from '../../nutrition/components/SelectionMark.jsx';
import { useFoodChoices } from '../../nutrition/hooks/useFoodChoices.js';
import { useMeal } from '../../nutrition/hooks/useMeal.js';
import { useMealEditor } from '../../nutrition/hooks/useMealEditor.js';

const MAX_ROW_COUNT = 5;

/** Logs a recent food as an extra of `date` with one tap. */
export function RecentExtras({ date, isEnabled, onLog }) {
  const { logDish } = useMealEditor(useMeal({ date, slot: EXTRAS_SLOT }));
  const { recent } = useFoodChoices();
  if (recent.length === 0) return null;

  function logChoice(choice) {
    // The rows of a closing sheet can still be tapped.
    if (isEnabled) logDish({ items: [choice] });
    onLog();
  }

  return (
    <View>
      <SectionLabel>Have it again</SectionLabel>
      <DividedList>
        {recent.slice(0, MAX_ROW_COUNT).map((choice) => (
          <PortionRow key={choice.id} item={choice} onPress={() => logChoice(choice)}>
            <SelectionMark isSelected={false} />
          </PortionRow>
        ))}
      </DividedList>
    </View>
  );
}
