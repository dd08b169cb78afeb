import { listStreakMonths } from '@kilomile/domain';
import { FlatList, StyleSheet } from 'react-native';
import { useBottomInset } from '../../../components/index.js';
import { SCREEN_MARGIN, SPACING } from '../../../theme/index.js';
import { useSheetState } from '../../calendar/useSheetState.js';
import { DaySheet } from '../../history/components/DaySheet.jsx';
import { StreakMonthCard } from './StreakMonthCard.jsx';
import { StreakSummary } from './StreakSummary.jsx';

export function StreakMonthList({ streak }) {
  const bottomInset = useBottomInset();
  const { isOpen, value: openDate, openSheet, closeSheet } = useSheetState();

  return (
    <>
      <FlatList
        data={listStreakMonths(streak)}
        keyExtractor={(month) => month.startDate}
        renderItem={({ item }) => (
          <StreakMonthCard streak={streak} month={item} onOpenDay={openSheet} />
        )}
        ListHeaderComponent={<StreakSummary streak={streak} />}
        initialNumToRender={2}
        windowSize={5}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
      />
      {openDate && <DaySheet isOpen={isOpen} date={openDate} onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs },
});
