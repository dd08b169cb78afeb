import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/index.js';
import { Card } from './Card.jsx';
import { DividedList } from './DividedList.jsx';

/** A card of rows with dividers between them. */
export function ListCard({ children }) {
  return (
    <Card style={styles.card}>
      <DividedList>{children}</DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs },
});
