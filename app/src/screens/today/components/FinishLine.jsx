import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { SPACING, useTheme } from '../../../theme/index.js';

const SQUARE_SIZE = 6;

/** A chequered band from edge to edge of a HeroCard. */
export function FinishLine({ color }) {
  const { colors } = useTheme();
  const rowProps = {
    x2: '100%',
    stroke: colors[color],
    strokeWidth: SQUARE_SIZE,
    strokeDasharray: [SQUARE_SIZE, SQUARE_SIZE],
  };

  return (
    <View aria-hidden style={styles.band}>
      <Svg width="100%" height={SQUARE_SIZE * 2}>
        <Line x1={0} y1="25%" y2="25%" {...rowProps} />
        <Line x1={SQUARE_SIZE} y1="75%" y2="75%" {...rowProps} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { marginHorizontal: -SPACING.lg },
});
