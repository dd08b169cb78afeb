export const SLOT_ICONS = {
  breakfast: 'cafe-outline',
  lunch: 'sunny-outline',
  snack: 'nutrition-outline',
  dinner: 'moon-outline',
  extras: 'ice-cream-outline',
};
