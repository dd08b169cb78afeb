/** Chooses an effort on the open run log, saves it, and closes the celebration. */
export async function saveRunLog(phone) {
  await phone.pressControl('Effort 5', 'radio');
  await phone.pressControl('Save run');
  await phone.pressControl('Done');
}

/** Logs the run that the Run tab shows as prescribed, and ends on its result. */
export async function logRun(phone) {
  await phone.pressControl('Log this run');
  await saveRunLog(phone);
  await phone.getControl('Edit').waitFor();
}

export function holdControl(phone, name) {
  return phone.getControl(name).click({ delay: 1500 });
}

/** Lets the replayed runner of an open run go on for `minuteCount` minutes. */
export async function replayMinutes(phone, minuteCount) {
  await phone.advanceMinutes(minuteCount);
  // The replay delivers its fixes four times a second.
  await phone.page.waitForTimeout(600);
}
