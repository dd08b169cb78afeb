import { StyleSheet } from 'react-native';
import { Row } from '../../../components/index.js';
import { DARK_COLORS, SPACING } from '../../../theme/index.js';
import { CardStat } from './CardStat.jsx';

/** A share card's row of `{ value, label }` figures, below a rule. */
export function CardStats({ stats }) {
  return (
    <Row style={styles.stats}>
      {stats.map((stat) => (
        <CardStat key={stat.label} stat={stat} style={styles.stat} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  stats: { paddingTop: SPACING.md, borderTopWidth: 1, borderColor: DARK_COLORS.onPrimaryOverlay },
  stat: { flex: 1 },
});
