/** Chooses an effort on the open run log, saves it, and closes the celebration. */
export async function saveRunLog(phone, { effort = 5 } = {}) {
  await phone.pressControl(`Effort ${effort}`, 'radio');
  await phone.pressControl('Save run');
  await phone.pressControl('Done');
}

/** Logs the run that the Run tab shows as prescribed, and ends on its result. */
export async function logRun(phone, options) {
  await phone.pressControl('Log this run');
  await saveRunLog(phone, options);
  await phone.getControl('Correct').waitFor();
}
