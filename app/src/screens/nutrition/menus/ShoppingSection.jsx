import { StyleSheet, View } from 'react-native';
import { AppText, ListCard, SectionLabel } from '../../../components/index.js';
import { SPACING } from '../../../theme/index.js';
import { ShoppingRow } from './ShoppingRow.jsx';

export function ShoppingSection({ label, hint, rows, startDate }) {
  return (
    <View style={styles.section}>
      <SectionLabel>{label}</SectionLabel>
      {hint && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
      <ListCard>
        {rows.map((row) => (
          <ShoppingRow key={row.food.id} {...row} startDate={startDate} />
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
});
