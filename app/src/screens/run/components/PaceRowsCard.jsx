import { StyleSheet, View } from 'react-native';
import { AppText, Card } from '../../../components/index.js';
import { SPACING } from '../../../theme/index.js';
import { PaceRow } from './PaceRow.jsx';

/** Shows the result of `describeRepeats` or `describeSplits`. */
export function PaceRowsCard({ title, subtitle, rows, children }) {
  return (
    <Card style={styles.card}>
      <View>
        <AppText role="heading" variant="bodyStrong">
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      </View>
      {rows.map((row) => (
        <PaceRow key={row.label} row={row} />
      ))}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
});
