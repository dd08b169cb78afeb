import {
  MEAL_SLOT_LABELS,
  formatNumber,
  formatRelativeDay,
  getMealName,
  isMealPending,
  sumNutrients,
} from '@kilomile/domain';
import { Divider, Note, StatRow } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { ItemList } from '../../nutrition/components/ItemList.jsx';
import { ProposalHeading } from './ProposalHeading.jsx';

export function EatenFoods({ entries: [{ date, slot, items, before }] }) {
  const dayName = formatRelativeDay(date, useToday());
  const { kcal, proteinG } = sumNutrients(items);

  return (
    <>
      <ProposalHeading parts={['Log', dayName, MEAL_SLOT_LABELS[slot]]} />
      <ItemList items={items} />
      {isMealPending(before) && (
        <Note icon="swap-horizontal">{`Replaces ${getMealName(before)}`}</Note>
      )}
      <Divider />
      <StatRow
        align="left"
        variant="figureSmall"
        stats={[
          { value: formatNumber(kcal), label: 'kcal' },
          { value: `${formatNumber(proteinG)} g`, label: 'protein' },
        ]}
      />
    </>
  );
}
