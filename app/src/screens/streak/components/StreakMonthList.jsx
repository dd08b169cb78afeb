import { listStreakMonths } from '@kilomile/domain';
import { FlatList, StyleSheet } from 'react-native';
import { useBottomInset } from '../../../components/index.js';
import { SCREEN_MARGIN, SPACING } from '../../../theme/index.js';
import { StreakMonthCard } from './StreakMonthCard.jsx';
import { StreakSummary } from './StreakSummary.jsx';

export function StreakMonthList({ streak }) {
  const bottomInset = useBottomInset();

  return (
    <FlatList
      data={listStreakMonths(streak)}
      keyExtractor={(month) => month.startDate}
      renderItem={({ item }) => <StreakMonthCard streak={streak} month={item} />}
      ListHeaderComponent={<StreakSummary streak={streak} />}
      initialNumToRender={2}
      windowSize={5}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs },
});
