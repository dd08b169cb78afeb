import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/index.js';
import { DARK_COLORS } from '../../../theme/index.js';
import { ACHIEVEMENT_APPEARANCES } from '../achievementAppearances.js';
import { CardStats } from './CardStats.jsx';
import { CardText } from './CardText.jsx';

const MAX_HIGHLIGHT_COUNT = 2;
const MAX_LENGTH_BESIDE_WATERMARK = 4;

/** The body of a share card that leads with one large figure. */
export function CardFigures({ achievement: { kind, stats, highlights } }) {
  const { icon, color } = ACHIEVEMENT_APPEARANCES[kind];
  const [mainStat, ...otherStats] = stats;
  const hasWatermark = String(mainStat.value).length <= MAX_LENGTH_BESIDE_WATERMARK;

  return (
    <>
      <View style={styles.mainStat}>
        {hasWatermark && (
          <Ionicons name={icon} size={104} color={DARK_COLORS.border} style={styles.watermark} />
        )}
        <CardText variant="display" color={color} adjustsFontSizeToFit style={styles.mainValue}>
          {mainStat.value}
        </CardText>
        <CardText color="textSecondary">{mainStat.label}</CardText>
      </View>
      <CardStats stats={otherStats} />
      {highlights.slice(0, MAX_HIGHLIGHT_COUNT).map((highlight) => (
        <Row key={highlight}>
          <Ionicons name="star" size={14} color={DARK_COLORS[color]} />
          <CardText variant="captionStrong" numberOfLines={2} style={styles.highlight}>
            {highlight}
          </CardText>
        </Row>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  mainStat: { justifyContent: 'center' },
  watermark: { position: 'absolute', right: 0 },
  mainValue: { fontSize: 76, lineHeight: 92 },
  highlight: { flex: 1 },
});
