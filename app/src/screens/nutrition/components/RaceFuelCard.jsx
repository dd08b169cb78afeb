import { formatHouseholdAmount } from '@kilomile/domain';
import { FoodPicture, ListCard, ListRow } from '../../../components/index.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useToday } from '../../../hooks/useToday.js';
import { useItemFood } from '../hooks/useItemFood.js';
import { useMealEditor } from '../hooks/useMealEditor.js';
import { formatKcal } from '../mealText.js';
import { SelectionMark } from './SelectionMark.jsx';

/** Logs the planned gels of a race `day` as an extra. */
export function RaceFuelCard({ day: { date, extras, pendingRaceFuel } }) {
  const { logDish } = useMealEditor(extras);
  const [logFuel] = useAsyncAction(() => logDish({ items: [pendingRaceFuel] }));
  const canLog = date <= useToday();
  const gelText = formatHouseholdAmount(pendingRaceFuel, useItemFood(pendingRaceFuel), Infinity);

  return (
    <ListCard>
      <ListRow
        leading={<FoodPicture foodId={pendingRaceFuel.foodId} />}
        title="Race fuel"
        subtitle={`${gelText} on the course · ${formatKcal(pendingRaceFuel)}`}
        trailing={canLog && <SelectionMark isSelected={false} />}
        onPress={canLog ? () => logFuel() : undefined}
      />
    </ListCard>
  );
}
