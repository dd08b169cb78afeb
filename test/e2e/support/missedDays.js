/** Advances the clock by `dayCount` days without training, and closes the frozen-streak screen that follows. */
export async function missDays(phone, dayCount) {
  await phone.advanceDays(dayCount);
  await phone.pressControl('Keep it going');
}
