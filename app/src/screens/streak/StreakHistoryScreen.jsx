import {
  HistoryErrorState,
  Screen,
  ScreenFrame,
  ScreenHeader,
  Skeleton,
} from '../../components/index.js';
import { useStreakHistory } from '../../stores/useStreak.js';
import { StreakMonthList } from './components/StreakMonthList.jsx';

export function StreakHistoryScreen() {
  const { result: streak, error, retryQuery } = useStreakHistory();
  const header = <ScreenHeader title="Streak history" hasBackButton />;

  if (error) {
    return (
      <Screen header={header}>
        <HistoryErrorState error={error} onRetry={retryQuery} />
      </Screen>
    );
  }
  if (!streak) {
    return (
      <Screen header={header}>
        <Skeleton rowCount={2} />
        <Skeleton hasChart />
      </Screen>
    );
  }
  return (
    <ScreenFrame>
      {header}
      <StreakMonthList streak={streak} />
    </ScreenFrame>
  );
}
