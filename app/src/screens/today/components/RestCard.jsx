import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Divider, Illustration, Row } from '../../../components/index.js';
import { SPACING, createTint, useTheme } from '../../../theme/index.js';
import { SessionLink } from '../../calendar/components/SessionLink.jsx';

/** The main card of a day without a session. `children` are its actions. */
export function RestCard({
  illustration = 'rest',
  overline,
  title,
  message,
  nextSession,
  children,
}) {
  const { colors, isLargeText } = useTheme();

  return (
    <Card isFlush>
      <LinearGradient
        colors={[createTint(colors.lift), createTint(colors.lift, 0)]}
        locations={[0, 0.5]}
        style={styles.body}
      >
        <Row>
          <View style={styles.text}>
            <AppText variant="overline" color="lift">
              {overline}
            </AppText>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            <AppText color="textSecondary">{message}</AppText>
          </View>
          {!isLargeText && <Illustration name={illustration} width={104} />}
        </Row>
        {children}
      </LinearGradient>
      {nextSession && (
        <View style={styles.footer}>
          <Divider />
          <SessionLink session={nextSession} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.md, padding: SPACING.lg },
  text: { flex: 1, gap: 2 },
  footer: { paddingHorizontal: SPACING.lg },
});
