import Ionicons from '@expo/vector-icons/Ionicons';
import { formatDate } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { Logo, Row } from '../../../components/index.js';
import { DARK_COLORS, RADIUS, SPACING, createTint } from '../../../theme/index.js';
import { ACHIEVEMENT_APPEARANCES } from '../achievementAppearances.js';
import { CardText } from './CardText.jsx';

const MAX_HIGHLIGHT_COUNT = 2;
const MAX_LENGTH_BESIDE_WATERMARK = 4;

export function ShareCardContent({ achievement }) {
  const { kind, title, subtitle, date, stats, highlights } = achievement;
  const { label, icon, color } = ACHIEVEMENT_APPEARANCES[kind];
  const [mainStat, ...otherStats] = stats;
  const hasWatermark = String(mainStat.value).length <= MAX_LENGTH_BESIDE_WATERMARK;

  return (
    <>
      <Row gap="xs" style={[styles.badge, { backgroundColor: DARK_COLORS[color] }]}>
        <Ionicons name={icon} size={14} color={DARK_COLORS.background} />
        <CardText variant="overline" color="background">
          {label}
        </CardText>
      </Row>

      <View style={styles.body}>
        <View style={styles.titles}>
          <CardText variant="overline" color="textSecondary">
            {formatDate(date, 'dddd D MMMM YYYY')}
          </CardText>
          <CardText variant="title" numberOfLines={2}>
            {title}
          </CardText>
          <CardText color="textSecondary">{subtitle}</CardText>
        </View>
        <View style={styles.mainStat}>
          {hasWatermark && (
            <Ionicons
              name={icon}
              size={104}
              color={createTint(DARK_COLORS[color], 0.16)}
              style={styles.watermark}
            />
          )}
          <CardText variant="display" color={color} adjustsFontSizeToFit style={styles.mainValue}>
            {mainStat.value}
          </CardText>
          <CardText color="textSecondary">{mainStat.label}</CardText>
        </View>
        <Row style={styles.otherStats}>
          {otherStats.map((stat) => (
            <View key={stat.label} style={styles.flexible}>
              <CardText variant="figure" adjustsFontSizeToFit>
                {stat.value}
              </CardText>
              <CardText variant="caption" color="textSecondary">
                {stat.label}
              </CardText>
            </View>
          ))}
        </Row>
        {highlights.slice(0, MAX_HIGHLIGHT_COUNT).map((highlight) => (
          <Row key={highlight}>
            <Ionicons name="star" size={14} color={DARK_COLORS[color]} />
            <CardText variant="captionStrong" numberOfLines={2} style={styles.flexible}>
              {highlight}
            </CardText>
          </Row>
        ))}
      </View>

      <Row>
        <Logo size={26} />
        <CardText variant="subtitle">Kilomile</CardText>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.round,
  },
  body: { gap: SPACING.md },
  titles: { gap: SPACING.xs },
  mainStat: { justifyContent: 'center' },
  watermark: { position: 'absolute', right: 0 },
  mainValue: { fontSize: 76, lineHeight: 92 },
  otherStats: {
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderColor: DARK_COLORS.onPrimaryOverlay,
  },
  flexible: { flex: 1 },
});
