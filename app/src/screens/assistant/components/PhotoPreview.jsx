import { Image, StyleSheet } from 'react-native';
import { RADIUS } from '../../../theme/index.js';

export function PhotoPreview({ imageBase64, isCompact }) {
  return (
    <Image
      alt="Your plate"
      source={{ uri: `data:image/jpeg;base64,${imageBase64}` }}
      style={[styles.photo, isCompact && styles.compactPhoto]}
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 1.85, borderRadius: RADIUS.card },
  compactPhoto: { aspectRatio: 3 },
});
