export function useStreakGapScreen() {
  return null;
}
