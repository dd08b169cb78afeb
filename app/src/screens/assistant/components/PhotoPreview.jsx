import { Image, StyleSheet } from 'react-native';
import { RADIUS } from '../../../theme/index.js';

export function PhotoPreview({ subject, imageBase64, isCompact = false }) {
  return (
    <Image
      alt={`Your ${subject}`}
      source={{ uri: `data:image/jpeg;base64,${imageBase64}` }}
      style={[styles.photo, isCompact && styles.compactPhoto]}
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 1.85, borderRadius: RADIUS.card },
  compactPhoto: { aspectRatio: 3 },
});
