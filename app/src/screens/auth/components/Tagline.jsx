import { StyleSheet, View } from 'react-native';
import { AppText, Row } from '../../../components/index.js';
import { useTheme } from '../../../theme/index.js';

const COLORS_BY_WORD = { 'LIFT.': 'lift', 'RUN.': 'runFill', 'EAT.': 'success' };

/** The light theme has no amber text, so it underlines each word in its color instead. */
export function Tagline() {
  const { colors, isDark } = useTheme();
  const textProps = { variant: 'display', allowFontScaling: false, style: styles.text };

  return (
    <View accessible role="heading" aria-label="Lift. Run. Eat. One plan.">
      <Row gap="md" style={isDark && styles.firstLine}>
        {Object.entries(COLORS_BY_WORD).map(([word, color]) => (
          <View key={word}>
            <AppText color={isDark ? color : 'text'} {...textProps}>
              {word}
            </AppText>
            {!isDark && <View style={[styles.underline, { backgroundColor: colors[color] }]} />}
          </View>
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
  underline: { height: 6, marginTop: -4, borderRadius: 3 },
});
