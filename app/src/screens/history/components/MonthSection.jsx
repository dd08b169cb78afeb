import { formatDate } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { ListCard, SectionLabel } from '../../../components/index.js';
import { SPACING } from '../../../theme/index.js';

/** `children` are the rows of the month of `date`. */
export function MonthSection({ date, children }) {
  return (
    <View style={styles.month}>
      <SectionLabel>{formatDate(date, 'MMMM YYYY')}</SectionLabel>
      <ListCard>{children}</ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  month: { gap: SPACING.md },
});
