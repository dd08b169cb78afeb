const FONT_WEIGHTS = { medium: 500, semibold: 600, bold: 700, heavy: 800 };

const convertColor = (color) => (color === 'clear' ? 'transparent' : color);
const ignoreModifier = () => ({});

/** Each SwiftUI modifier that the layouts use, as a function that returns CSS. */
export const SWIFT_UI_MODIFIERS = {
  accessibilityElement: ignoreModifier,
  accessibilityHidden: ignoreModifier,
  activityBackgroundTint: (background) => ({ background }),
  background: (color) => ({ background: convertColor(color) }),
  clipShape: (shape, borderRadius = 999) => ({ borderRadius }),
  // The system adds these content margins.
  containerBackground: ({ colors }) => ({
    flex: 1,
    padding: 16,
    background: `linear-gradient(to bottom right, ${colors})`,
  }),
  font: ({ size, weight }) => ({ fontSize: size, fontWeight: FONT_WEIGHTS[weight] }),
  foregroundStyle: (color) => ({ color }),
  frame: ({ width, height, maxWidth }) =>
    maxWidth ? { flex: 1 } : { width, height, flexShrink: 0 },
  kerning: (letterSpacing) => ({ letterSpacing }),
  labelsHidden: ignoreModifier,
  lineLimit: (lineCount) => ({ WebkitLineClamp: lineCount }),
  minimumScaleFactor: ignoreModifier,
  monospacedDigit: () => ({ fontVariantNumeric: 'tabular-nums' }),
  multilineTextAlignment: () => ({ textAlign: 'right' }),
  opacity: (opacity) => ({ opacity }),
  padding: ({ horizontal, vertical }) => ({ paddingInline: horizontal, paddingBlock: vertical }),
  progressViewStyle: ignoreModifier,
  textCase: (textTransform) => ({ textTransform }),
  tint: (color) => ({ color }),
  widgetURL: ignoreModifier,
};
