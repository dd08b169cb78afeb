import { StyleSheet, View } from 'react-native';
import { AppText, Row } from '../../../components/index.js';

const COLORS_BY_WORD = { 'LIFT.': 'lift', 'RUN.': 'run', 'EAT.': 'success' };

export function Tagline() {
  const textProps = { variant: 'display', allowFontScaling: false, style: styles.text };

  return (
    <View accessible role="heading" aria-label="Lift. Run. Eat. One plan.">
      <Row gap="md" style={styles.firstLine}>
        {Object.entries(COLORS_BY_WORD).map(([word, color]) => (
          <AppText key={word} color={color} {...textProps}>
            {word}
          </AppText>
        ))}
      </Row>
      <AppText {...textProps}>ONE PLAN.</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // The first line must fit between the margins of a 360 pt screen.
  text: { fontSize: 52 },
  firstLine: { marginBottom: -10 },
});
