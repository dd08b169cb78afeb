import { FONTS } from '@kilomile/app/src/theme/index.js';

function getFontFamily(fontWeight) {
  if (fontWeight >= 800) return FONTS.extraBold;
  return fontWeight >= 600 ? FONTS.semiBold : FONTS.medium;
}

/** `style` is CSS. The app's font, set tighter, stands in for each system's own. */
export function PreviewText({ style: { fontWeight, ...style }, children }) {
  return (
    <span style={{ ...BASE_STYLE, fontFamily: getFontFamily(Number(fontWeight)), ...style }}>
      {children}
    </span>
  );
}

const BASE_STYLE = {
  display: '-webkit-box',
  WebkitBoxOrient: 'vertical',
  overflow: 'hidden',
  textAlign: 'left',
  lineHeight: 1.2,
  letterSpacing: '-0.025em',
};
