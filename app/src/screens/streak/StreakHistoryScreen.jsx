import {
  Button,
  EmptyState,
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
        <EmptyState
          illustration="cloud"
          title="Your history didn’t load"
          message="This phone couldn’t read it just now."
        >
          <Button label="Retry" onPress={retryQuery} />
        </EmptyState>
      </Screen>
    );
  }
  if (!streak) {
    return (
      <Screen header={header}>
        <Skeleton height={280} />
        <Skeleton height={320} />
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
