import { openProfileRow } from './profileRows.js';

export async function openHealthScreen(phone) {
  await openProfileRow(phone, 'Your data');
  await phone.page.getByRole('button', { name: /^Health Connect/ }).click();
}

export async function returnToToday(phone) {
  await phone.pressControl('Back');
  await phone.pressControl('Back');
  await phone.openTab('Today');
}

/** `changeName` is the label of a button under the dev panel's "Health records". */
export function changeHealthRecords({ page }, changeName) {
  return page.evaluate((name) => globalThis.kilomileDev.changeHealthRecords(name), changeName);
}

export function setHealthState({ page }, state) {
  return page.evaluate((value) => globalThis.kilomileDev.setHealthState(value), state);
}
