import { MUSCLE_LABELS } from '@kilomile/domain';
import isDeepEqual from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Body from 'react-native-body-highlighter';
import { useProfile } from '../../../hooks/useRecords.js';
import { useTheme } from '../../../theme/index.js';

// The library's drawings have a grey of their own for each part, which only `data` overrides.
const BODY_PARTS = [
  ...Object.keys(MUSCLE_LABELS),
  ...['ankles', 'feet', 'hair', 'hands', 'head', 'knees', 'neck', 'tibialis'],
];

/** The front and back of a body, each 200 by 400 points at a `scale` of 1. */
export const BodyMap = memo(function BodyMap({ colorsByMuscle, baseColor, scale }) {
  const { colors } = useTheme();
  const { sex } = useProfile();
  const bodyParts = BODY_PARTS.map((slug) => ({
    slug,
    color: colorsByMuscle[slug] ?? baseColor ?? colors.muted,
  }));

  return (
    <View aria-hidden style={styles.bodies}>
      {['front', 'back'].map((side) => (
        <Body key={side} data={bodyParts} side={side} gender={sex} scale={scale} border="none" />
      ))}
    </View>
  );
}, isDeepEqual);

const styles = StyleSheet.create({
  bodies: { flexDirection: 'row', pointerEvents: 'none' },
});
