import { formatDate, listWeighInMonths } from '@kilomile/domain';
import { useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import {
  Card,
  EmptyState,
  HistoryErrorState,
  ListCard,
  SectionLabel,
  Skeleton,
  useBottomInset,
} from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { useWeighIns } from '../../../stores/useProgress.js';
import { SCREEN_MARGIN, SPACING } from '../../../theme/index.js';
import { WeighInRow } from './WeighInRow.jsx';
import { WeighInSummary } from './WeighInSummary.jsx';

export function WeighInList({ onSelect }) {
  const bottomInset = useBottomInset();
  const { weightUnit } = useProfile();
  const { result: weighIns, error, retryQuery } = useWeighIns();
  const months = useMemo(() => listWeighInMonths(weighIns ?? []), [weighIns]);

  function renderPlaceholder() {
    if (error) return <HistoryErrorState error={error} onRetry={retryQuery} />;
    if (!weighIns) return <Skeleton />;
    return (
      <Card>
        <EmptyState
          illustration="chart"
          title="No weigh-ins yet"
          message="Tap Add for your first. Once a week is enough to see a trend."
        />
      </Card>
    );
  }

  function renderMonth({ item: month }) {
    return (
      <View style={styles.month}>
        <SectionLabel>{formatDate(month.startDate, 'MMMM YYYY')}</SectionLabel>
        <ListCard>
          {month.weighIns.map((weighIn) => (
            <WeighInRow
              key={weighIn.date}
              weighIn={weighIn}
              weightUnit={weightUnit}
              onPress={() => onSelect(weighIn)}
            />
          ))}
        </ListCard>
      </View>
    );
  }

  return (
    <FlatList
      data={months}
      keyExtractor={(month) => month.startDate}
      renderItem={renderMonth}
      ListHeaderComponent={
        weighIns?.length > 1 ? <WeighInSummary weighIns={weighIns} weightUnit={weightUnit} /> : null
      }
      ListEmptyComponent={renderPlaceholder()}
      initialNumToRender={3}
      windowSize={5}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.xs,
  },
  month: { gap: SPACING.md },
});
