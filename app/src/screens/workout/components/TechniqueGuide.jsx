import { StyleSheet, View } from 'react-native';
import { AppText, Icon, MovingFigure, Row, SectionLabel } from '../../../components/index.js';
import { RADIUS, createTint, useTheme } from '../../../theme/index.js';
import { MuscleMap } from './MuscleMap.jsx';

const MARKER_SIZE = 28;

function renderLine(text, marker) {
  return (
    <Row key={text} gap="md">
      {marker}
      <AppText style={styles.text}>{text}</AppText>
    </Row>
  );
}

export function TechniqueGuide({ exercise }) {
  const { colors } = useTheme();
  const cueMarker = <Icon name="checkmark-circle" size={MARKER_SIZE} color="success" />;
  const mistakeMarker = <Icon name="close-circle" size={MARKER_SIZE} color="danger" />;

  const renderStepMarker = (stepNumber) => (
    <View style={[styles.stepMarker, { backgroundColor: createTint(colors.lift) }]}>
      <AppText variant="captionStrong" color="lift">
        {stepNumber}
      </AppText>
    </View>
  );

  return (
    <>
      <MovingFigure key={exercise.id} exercise={exercise} />
      <SectionLabel>How to do it</SectionLabel>
      {exercise.steps.map((step, index) => renderLine(step, renderStepMarker(index + 1)))}
      <SectionLabel>Cues</SectionLabel>
      {exercise.cues.map((cue) => renderLine(cue, cueMarker))}
      <SectionLabel>Common mistakes</SectionLabel>
      {exercise.mistakes.map((mistake) => renderLine(mistake, mistakeMarker))}
      <SectionLabel>Muscles</SectionLabel>
      <MuscleMap exercise={exercise} />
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
