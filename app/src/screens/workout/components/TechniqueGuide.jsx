import { StyleSheet, View } from 'react-native';
import { AppText, Icon, MovingFigure, Note, Row, SectionLabel } from '../../../components/index.js';
import { RADIUS, createTint, useTheme } from '../../../theme/index.js';
import { ExerciseStats } from './ExerciseStats.jsx';
import { MuscleMap } from './MuscleMap.jsx';

const MARKER_SIZE = 28;

function renderSection(title, lines, renderMarker) {
  if (lines.length === 0) return null;
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      {lines.map((text, index) => (
        <Row key={text} gap="md">
          {renderMarker(index)}
          <AppText style={styles.text}>{text}</AppText>
        </Row>
      ))}
    </>
  );
}

export function TechniqueGuide({ exercise }) {
  const { colors } = useTheme();
  const hasMuscles = exercise.primaryMuscles.length > 0;
  const cueMarker = <Icon name="checkmark-circle" size={MARKER_SIZE} color="success" />;
  const mistakeMarker = <Icon name="close-circle" size={MARKER_SIZE} color="danger" />;

  const renderStepMarker = (stepNumber) => (
    <View style={[styles.stepMarker, { backgroundColor: createTint(colors.lift) }]}>
      <AppText variant="captionStrong" color="lift" maxFontSizeMultiplier={1.5}>
        {stepNumber}
      </AppText>
    </View>
  );

  return (
    <>
      {exercise.steps.length > 0 && <MovingFigure key={exercise.id} exercise={exercise} />}
      <ExerciseStats exercise={exercise} />
      {renderSection('How to do it', exercise.steps, (index) => renderStepMarker(index + 1))}
      {renderSection('Cues', exercise.cues, () => cueMarker)}
      {renderSection('Common mistakes', exercise.mistakes, () => mistakeMarker)}
      {hasMuscles && <SectionLabel>Muscles</SectionLabel>}
      {hasMuscles && <MuscleMap exercise={exercise} />}
      {exercise.steps.length === 0 && (
        <Note>This is your own exercise. Keep its setup and cues in its note.</Note>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  stepMarker: {
    minWidth: MARKER_SIZE,
    minHeight: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
