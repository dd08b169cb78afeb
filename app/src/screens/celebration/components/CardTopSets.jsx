import Ionicons from '@expo/vector-icons/Ionicons';
import { MAX_TOP_SET_COUNT } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/index.js';
import { DARK_COLORS, SPACING } from '../../../theme/index.js';
import { BodyMap } from '../../workout/components/BodyMap.jsx';
import { mapMuscleColors } from '../../workout/components/muscleColors.js';
import { CardStat } from './CardStat.jsx';
import { CardText } from './CardText.jsx';

const BODY_SCALE = 0.42;

/** The body of a workout's share card: its figures beside the muscles worked, and its best sets. */
export function CardTopSets({ achievement: { topSets, muscles, stats } }) {
  return (
    <>
      <Row gap="xs">
        <View style={styles.fill}>
          {stats.map((stat) => (
            <CardStat key={stat.label} stat={stat} />
          ))}
        </View>
        <BodyMap
          colorsByMuscle={mapMuscleColors(muscles, DARK_COLORS.lift)}
          baseColor={DARK_COLORS.muted}
          scale={BODY_SCALE}
        />
      </Row>
      <View>
        {topSets.slice(0, MAX_TOP_SET_COUNT).map(({ exerciseId, name, text, isRecord }) => (
          <Row key={exerciseId} gap="xs" style={styles.set}>
            <CardText variant="captionStrong" numberOfLines={2} style={styles.fill}>
              {name}
            </CardText>
            {isRecord && <Ionicons name="trophy" size={14} color={DARK_COLORS.run} />}
            <CardText variant="figureSmall" color={isRecord ? 'run' : 'text'} style={styles.result}>
              {text}
            </CardText>
          </Row>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, gap: SPACING.xs },
  // The descender of "kg" extends below the line box, which clips it.
  result: { paddingVertical: SPACING.xs },
  set: { minHeight: 38, borderTopWidth: 1, borderColor: DARK_COLORS.onPrimaryOverlay },
});
