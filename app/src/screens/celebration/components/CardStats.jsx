import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/index.js';
import { DARK_COLORS, SPACING } from '../../../theme/index.js';
import { CardText } from './CardText.jsx';

/** A share card's row of `{ value, label }` figures, below a rule. */
export function CardStats({ stats, variant = 'figure' }) {
  return (
    <Row style={styles.stats}>
      {stats.map((stat) => (
        <View key={stat.label} style={styles.stat}>
          <CardText variant={variant} adjustsFontSizeToFit>
            {stat.value}
          </CardText>
          <CardText variant="caption" color="textSecondary">
            {stat.label}
          </CardText>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  stats: { paddingTop: SPACING.md, borderTopWidth: 1, borderColor: DARK_COLORS.onPrimaryOverlay },
  stat: { flex: 1 },
});
