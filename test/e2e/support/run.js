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
  await phone.getControl('Correct').waitFor();
}
