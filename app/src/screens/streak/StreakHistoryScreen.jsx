import {
  HistoryErrorState,
  Screen,
  ScreenFrame,
  ScreenHeader,
  Skeleton,
} from '../../components/index.js';
import { StreakMonthList } from './components/StreakMonthList.jsx';
import { useStreakHistory } from './useStreakHistory.js';

export function StreakHistoryScreen() {
  const { streak, error, retryQuery } = useStreakHistory();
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
