/** `color` names the theme colour of the macro's bar, dot or tint. */
export const MACROS = [
  { nutrient: 'proteinG', label: 'Protein', color: 'protein' },
  { nutrient: 'carbsG', label: 'Carbs', color: 'carbs' },
  { nutrient: 'fatG', label: 'Fat', color: 'fat' },
];
