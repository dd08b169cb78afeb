export function RestTimerBar() {
  return null;
}
