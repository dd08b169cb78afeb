/** `fill` colours a bar, and `color` is the matching text colour with enough contrast. */
export const MACROS = [
  { nutrient: 'proteinG', label: 'Protein', fill: 'protein', color: 'danger' },
  { nutrient: 'carbsG', label: 'Carbs', fill: 'carbs', color: 'lift' },
  { nutrient: 'fatG', label: 'Fat', fill: 'fat', color: 'run' },
];
