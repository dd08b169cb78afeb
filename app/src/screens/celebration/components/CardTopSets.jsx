import Ionicons from '@expo/vector-icons/Ionicons';
import { MAX_TOP_SET_COUNT } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/index.js';
import { DARK_COLORS, SPACING } from '../../../theme/index.js';
import { BodyMap } from '../../workout/components/BodyMap.jsx';
import { mapMuscleColors } from '../../workout/components/muscleColors.js';
import { CardStats } from './CardStats.jsx';
import { CardText } from './CardText.jsx';

const BODY_SCALE = 0.33;

/** The body of a workout's share card: its best sets beside the muscles worked. */
export function CardTopSets({ achievement: { topSets, muscles, stats } }) {
  return (
    <>
      <Row gap="xs">
        <View style={styles.sets}>
          {topSets.slice(0, MAX_TOP_SET_COUNT).map(({ exerciseId, name, text, isRecord }) => (
            <View key={exerciseId}>
              <Row gap="xs">
                <CardText
                  variant="figureSmall"
                  color={isRecord ? 'run' : 'text'}
                  adjustsFontSizeToFit
                  style={styles.value}
                >
                  {text}
                </CardText>
                {isRecord && <Ionicons name="trophy" size={14} color={DARK_COLORS.run} />}
              </Row>
              <CardText variant="caption" color="textSecondary" numberOfLines={2}>
                {name}
              </CardText>
            </View>
          ))}
        </View>
        <BodyMap
          colorsByMuscle={mapMuscleColors(muscles, DARK_COLORS.lift)}
          baseColor={DARK_COLORS.muted}
          scale={BODY_SCALE}
        />
      </Row>
      <CardStats stats={stats} variant="figureSmall" />
    </>
  );
}

const styles = StyleSheet.create({
  sets: { flex: 1, gap: SPACING.sm },
  value: { flexShrink: 1 },
});
