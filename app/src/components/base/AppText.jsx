import { memo } from 'react';
import { Text } from 'react-native';
import { TYPOGRAPHY, useTheme } from '../../theme/index.js';

const LARGE_FONT_SIZE = 20;
const MAX_SCALE = 2;
const MAX_LARGE_TEXT_SCALE = 1.4;
const SPACE_BEFORE_UNIT = /(\d) (?=%|\/|(?:kcal|kg|lb|km|mi|min|g|s|exercises?)\b)/g;
const SPACE_IN_ZONE = /(Zone) (?=\d)/g;
const SPACES_IN_SET_SCHEME = /( \d|kg|lb) × /g;

// A no-break space keeps a number and its unit, or sets and reps, on one line.
function insertNoBreakSpaces(text) {
  return text
    .replace(SPACE_BEFORE_UNIT, '$1\u00a0')
    .replace(SPACE_IN_ZONE, '$1\u00a0')
    .replace(SPACES_IN_SET_SCHEME, '$1\u00a0×\u00a0');
}

/** `variant` names a TYPOGRAPHY style and `color` a theme colour. `<color>Text` has priority. */
export const AppText = memo(function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  children,
  ...textProps
}) {
  const { colors } = useTheme();
  const typography = TYPOGRAPHY[variant];

  return (
    <Text
      maxFontSizeMultiplier={
        typography.fontSize >= LARGE_FONT_SIZE ? MAX_LARGE_TEXT_SCALE : MAX_SCALE
      }
      style={[
        typography,
        { color: colors[`${color}Text`] ?? colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    >
      {typeof children === 'string' ? insertNoBreakSpaces(children) : children}
    </Text>
  );
});
