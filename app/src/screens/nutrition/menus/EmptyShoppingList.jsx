import { DAYS_PER_WEEK, addDays } from '@kilomile/domain';
import { Button, EmptyState } from '../../../components/index.js';
import { useIsPremium, useOpenPaywall } from '../../../hooks/usePremium.js';
import { useToday } from '../../../hooks/useToday.js';

/** Stands in for the list of the week from `startDate`, and offers the way to fill it. */
export function EmptyShoppingList({ startDate, onOpenDay, onSelectDate }) {
  const today = useToday();
  const isPremium = useIsPremium();
  const openPaywall = useOpenPaywall();
  const nextStartDate = addDays(startDate, DAYS_PER_WEEK);
  // Food that is added to today counts as eaten, so a plan by hand starts tomorrow.
  const firstPlanDate = startDate > today ? startDate : addDays(today, 1);

  if (nextStartDate <= today) {
    return (
      <EmptyState
        illustration="basket"
        title="That week is over"
        message="A list covers only the meals still to come."
      >
        <Button label="See this week’s list" onPress={() => onSelectDate(today)} />
      </EmptyState>
    );
  }

  return (
    <EmptyState
      illustration="basket"
      title="Nothing to buy"
      message="Your planned meals add up here, sorted by aisle and ready to share."
    >
      {!isPremium && <Button label="Unlock daily menus" onPress={openPaywall} />}
      {isPremium && startDate <= today && (
        <Button label="Shop for next week" onPress={() => onSelectDate(nextStartDate)} />
      )}
      <Button label="Plan a meal" variant="secondary" onPress={() => onOpenDay(firstPlanDate)} />
    </EmptyState>
  );
}
