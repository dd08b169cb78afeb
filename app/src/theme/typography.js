export const FONTS = {
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  extraBold: 'Inter_800ExtraBold',
  figure: 'Oswald_600SemiBold',
};

function createFigureStyle(fontSize, lineHeight) {
  return { fontFamily: FONTS.figure, fontSize, lineHeight, fontVariant: ['tabular-nums'] };
}

export const TYPOGRAPHY = {
  title: { fontFamily: FONTS.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  subtitle: { fontFamily: FONTS.extraBold, fontSize: 21, lineHeight: 27, letterSpacing: -0.3 },
  heading: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: FONTS.semiBold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  micro: { fontFamily: FONTS.semiBold, fontSize: 10.5, lineHeight: 14 },
  figureSmall: createFigureStyle(20, 26),
  figure: createFigureStyle(27, 35),
  figureLarge: createFigureStyle(36, 46),
  display: createFigureStyle(54, 68),
};
