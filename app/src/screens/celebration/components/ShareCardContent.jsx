import Ionicons from '@expo/vector-icons/Ionicons';
import { formatDate } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { Logo, Row } from '../../../components/index.js';
import { DARK_COLORS, RADIUS, SPACING } from '../../../theme/index.js';
import { ACHIEVEMENT_APPEARANCES } from '../achievementAppearances.js';
import { CardFigures } from './CardFigures.jsx';
import { CardRoute } from './CardRoute.jsx';
import { CardText } from './CardText.jsx';
import { CardTopSets } from './CardTopSets.jsx';

function renderCardBody(achievement) {
  if (achievement.runRoute) return <CardRoute achievement={achievement} />;
  if (achievement.topSets?.length > 0) return <CardTopSets achievement={achievement} />;
  return <CardFigures achievement={achievement} />;
}

export function ShareCardContent({ achievement }) {
  const { kind, title, subtitle, date } = achievement;
  const { label, icon, color } = ACHIEVEMENT_APPEARANCES[kind];

  return (
    <>
      <Row gap="xs" style={[styles.badge, { backgroundColor: DARK_COLORS[color] }]}>
        <Ionicons name={icon} size={14} color={DARK_COLORS.background} />
        <CardText variant="overline" color="background">
          {achievement.label ?? label}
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
        {renderCardBody(achievement)}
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
});
