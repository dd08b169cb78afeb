import {
  findNextMeal,
  formatCount,
  hasItems,
  isExtras,
  isMealLocked,
  isMenuDate,
} from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button, Card, ListCard, ListRow } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { EnergyRow } from '../../energy/components/EnergyRow.jsx';
import { useDislikedFoods } from '../hooks/useDislikedFoods.js';
import { useNewMenu } from '../hooks/useMenuRequest.js';
import { useNutritionDays } from '../hooks/useNutritionDays.js';
import { MenuSettingsRow } from '../menus/MenuSettingsRow.jsx';
import { DaySummaryCard } from './DaySummaryCard.jsx';
import { DayTotalCard } from './DayTotalCard.jsx';
import { EmptyMealRow } from './EmptyMealRow.jsx';
import { FitOffer } from './FitOffer.jsx';
import { MealCard } from './MealCard.jsx';
import { MealRow } from './MealRow.jsx';
import { MenuOffer } from './MenuOffer.jsx';
import { RaceFuelCard } from './RaceFuelCard.jsx';

export function DayView({ date }) {
  const navigation = useNavigation();
  const today = useToday();
  const [day] = useNutritionDays([date]);
  const { dislikedFoods } = useDislikedFoods();
  const [requestNewMenu, isLoading] = useNewMenu(date);
  const nextMeal = date === today ? findNextMeal(day.meals) : undefined;
  const canPlanMenu = isMenuDate(date, today) && !day.meals.every(isMealLocked);

  function renderMeal(meal) {
    if (hasItems(meal) && !isExtras(meal))
      return <MealCard key={meal.id} meal={meal} isNext={meal === nextMeal} />;
    return (
      <Card key={meal.id} style={styles.rowCard}>
        {hasItems(meal) ? <MealRow meal={meal} /> : <EmptyMealRow meal={meal} day={day} />}
      </Card>
    );
  }

  return (
    <>
      <DaySummaryCard day={day} />
      {date === today && <FitOffer day={day} />}
      {day.meals.map(renderMeal)}
      {day.pendingRaceFuel && <RaceFuelCard day={day} />}
      {(date <= today || hasItems(day.extras)) && renderMeal(day.extras)}
      {day.meals.some(hasItems) && (
        <DayTotalCard
          title={day.planned.kcal > day.eaten.kcal ? 'Day total, as planned' : 'Day total'}
          planned={day.planned}
          targets={day.targets}
          misses={day.misses}
        />
      )}
      {canPlanMenu && !day.hasMenu && <MenuOffer day={day} />}
      {canPlanMenu && day.hasMenu && (
        <Button
          label="New menu"
          icon="shuffle"
          variant="secondary"
          isLoading={isLoading}
          onPress={requestNewMenu}
        />
      )}
      <ListCard>
        <EnergyRow />
        <MenuSettingsRow />
        <ListRow
          icon="thumbs-down-outline"
          color="success"
          title="Foods you dislike"
          subtitle={
            dislikedFoods.length > 0
              ? `${formatCount(dislikedFoods.length, 'food')} kept off your menus`
              : 'Keep them off your menus'
          }
          onPress={() => navigation.navigate('DislikedFoods')}
        />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  rowCard: { paddingVertical: 0 },
});
