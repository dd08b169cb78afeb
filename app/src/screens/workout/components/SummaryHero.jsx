import { formatMuscles } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Icon, Pill, Row } from '../../../components/index.js';
import { GRADIENTS, RADIUS, SPACING, createTint, useTheme } from '../../../theme/index.js';
import { BodyMap } from './BodyMap.jsx';
import { mapMuscleColors } from './muscleColors.js';

const BODY_SCALE = 0.46;

/** The figures and muscles of an `achievement` from `createWorkoutAchievement`. */
export function SummaryHero({ achievement, onEditSets }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { subtitle, stats, topSets, muscles } = achievement;
  const hasSets = muscles.primaryMuscles.length > 0;

  const renderStat = ({ value, label }) => (
    <View key={label} accessible role="group" aria-label={`${value} ${label}`}>
      <AppText variant="figure" color="onPrimary" maxFontSizeMultiplier={1.15}>
        {value}
      </AppText>
      <AppText variant="caption" color="onPrimarySecondary" maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </View>
  );

  return (
    <LinearGradient
      colors={GRADIENTS.hero}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0.6 }}
      style={styles.card}
    >
      <Row justify="space-between" isWrapping>
        <Row gap="xs">
          <Icon name="checkmark-circle" color="onPrimary" />
          <AppText role="heading" variant="heading" color="onPrimary">
            Workout done
          </AppText>
        </Row>
        {topSets[0]?.isRecord && (
          <Pill
            icon="trophy"
            color="onRunFill"
            label={subtitle}
            style={{ backgroundColor: colors.runFill }}
          />
        )}
      </Row>
      <Row>
        <View style={styles.stats}>{stats.map(renderStat)}</View>
        {hasSets && (
          <BodyMap
            colorsByMuscle={mapMuscleColors(muscles, colors.onPrimary)}
            baseColor={colors.onPrimaryOverlay}
            scale={BODY_SCALE}
          />
        )}
      </Row>
      {hasSets && (
        <AppText variant="caption" color="onPrimarySecondary">
          {formatMuscles(muscles.primaryMuscles)}
        </AppText>
      )}
      <Row isWrapping>
        <Button
          label={hasSets ? 'Edit sets' : 'Add your sets'}
          icon="create-outline"
          isCompact
          onPress={onEditSets}
          style={[styles.button, { backgroundColor: createTint(colors.backdrop, 0.28) }]}
        />
        <Button
          label="Share"
          icon="share-outline"
          variant="onPrimary"
          isCompact
          onPress={() => navigation.navigate('ShareCard', { achievement })}
          style={styles.button}
        />
      </Row>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card },
  stats: { flex: 1, gap: SPACING.xs },
  button: { flexGrow: 1, minWidth: '45%', boxShadow: [] },
});
