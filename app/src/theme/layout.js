export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };
export const SCREEN_MARGIN = 16;
export const RADIUS = { input: 12, button: 14, card: 20, sheet: 24, round: 999 };
export const SIZES = { touchTarget: 44, button: 52, floatingButton: 48, tabBar: 64 };
