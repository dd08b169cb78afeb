import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { useTheme } from '../../theme/index.js';

// Above this size an icon is a picture, not part of a line of text.
const MAX_INLINE_SIZE = 24;

/** An inline icon grows with large text. Turn `isScalable` off inside a shape of fixed size. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  color = 'text',
  isScalable = size <= MAX_INLINE_SIZE,
  style,
}) {
  const { colors, iconScale } = useTheme();
  const scaledSize = isScalable ? size * iconScale : size;
  return <Ionicons aria-hidden name={name} size={scaledSize} color={colors[color]} style={style} />;
});
