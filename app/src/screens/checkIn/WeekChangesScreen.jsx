import { formatWeekRange, getWeekStart } from '@kilomile/domain';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  IconButton,
  Note,
  Screen,
  ScreenHeader,
  Skeleton,
} from '../../components/index.js';
import { useToday } from '../../hooks/useToday.js';
import { AdjustmentGroup } from './components/AdjustmentGroup.jsx';
import { ReviewCard } from './components/ReviewCard.jsx';
import { useWeekChanges } from './useWeekChanges.js';

function getCalendarLabel(weekId, today) {
  if (weekId > today) return 'See next week';
  return weekId === getWeekStart(today) ? 'See this week' : 'See that week';
}

export function WeekChangesScreen({ navigation, route }) {
  const { weekId } = route.params;
  const today = useToday();
  const { isLoaded, week, reviewedWeek, review, checkIn, painWarning, groups, achievement } =
    useWeekChanges(weekId);

  const weekRange = formatWeekRange(weekId);
  const header = (
    <ScreenHeader
      overline={week ? `Week ${week.index} · ${weekRange}` : weekRange}
      title="Week changes"
    >
      {achievement && (
        <IconButton
          icon="share-outline"
          label="Share"
          onPress={() => navigation.navigate('ShareCard', { achievement })}
        />
      )}
      <IconButton icon="close" label="Close" onPress={() => navigation.goBack()} />
    </ScreenHeader>
  );
  const footer = (
    <Button
      label={getCalendarLabel(weekId, today)}
      onPress={() => navigation.popTo('Tabs', { screen: 'Calendar', params: { date: weekId } })}
    />
  );

  if (!isLoaded) {
    return (
      <Screen header={header} footer={footer}>
        <Skeleton hasChart />
        <Skeleton rowCount={3} />
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={footer}>
      {painWarning && <Banner icon="medkit" color="danger" {...painWarning} />}
      {review && <ReviewCard week={reviewedWeek} review={review} checkIn={checkIn} />}
      {groups.map((group) => (
        <AdjustmentGroup key={group.heading} group={group} />
      ))}
      {groups.length === 0 && (
        <Card>
          <EmptyState
            illustration="plan"
            title="Nothing has changed"
            message="When a check-in or a new setting changes this week, you’ll see why here."
          />
        </Card>
      )}
      {checkIn?.jointPain > 0 && !painWarning && (
        <Note>
          If the pain is sharp or lasts, see a physical therapist or a doctor before you train on
          it.
        </Note>
      )}
    </Screen>
  );
}
