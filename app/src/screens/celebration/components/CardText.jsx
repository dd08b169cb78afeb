import { Text } from 'react-native';
import { DARK_COLORS, TYPOGRAPHY } from '../../../theme/index.js';

/** Text in a picture: unlike AppText, it ignores the phone's theme and text size. */
export function CardText({ variant = 'body', color = 'text', style, ...textProps }) {
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={[TYPOGRAPHY[variant], { color: DARK_COLORS[color] }, style]}
      {...textProps}
    />
  );
}
