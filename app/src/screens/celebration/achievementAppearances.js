/** By an achievement's `kind`. `gradient` names an entry of GRADIENTS, and `color` a theme colour. */
export const ACHIEVEMENT_APPEARANCES = {
  workout: { label: 'Workout', icon: 'barbell', gradient: 'hero', color: 'lift' },
  run: { label: 'Run', icon: 'footsteps', gradient: 'run', color: 'run' },
  meals: { label: 'Nutrition', icon: 'restaurant', gradient: 'success', color: 'success' },
  week: { label: 'My week', icon: 'trophy', gradient: 'assistant', color: 'assistant' },
  streak: { label: 'Streak', icon: 'flame', gradient: 'run', color: 'run' },
};
