import { expect, test } from './support/e2eTest.js';

// Since last Wednesday, the demo athlete has done every session of this pattern from Monday on:
// intervals, full body, easy run, lower body, upper body, long run, rest.

async function openCalendar(phone) {
  const athlete = await phone.openDemoAccount('streak');
  await phone.openTab('Calendar');
  return athlete;
}

function getDay(phone, weekday) {
  return phone.getControl(weekday, 'group');
}

async function chooseOption(phone, sessionName, option) {
  await phone.pressControl(`Options for ${sessionName}`);
  await phone.pressControl(option);
}

async function fetchSessions(athlete, isIncluded) {
  await athlete.syncOperations();
  return Object.values(athlete.records.session).filter(isIncluded);
}

async function fetchFocuses(athlete, date) {
  const sessions = await fetchSessions(athlete, (session) => session.date === date);
  return sessions.map(({ focus }) => focus).sort();
}

test('a swap names the rule beforehand, works offline and raises the badge', async ({ phone }) => {
  const athlete = await openCalendar(phone);
  await expect(phone.getText('Recovery looks good this week')).toBeVisible();
  await phone.updateSettings({ isOffline: true });

  await chooseOption(phone, 'Lower body on Thursday', 'Move to another day');
  await phone.pressControl('Friday: Swap with Upper body, Heavy legs before a key run');

  await expect(phone.page.getByRole('dialog')).toBeHidden();
  await expect(
    phone.getText('Lower body on Friday leaves your legs tired for Long run on Saturday.'),
  ).toBeVisible();
  await phone.updateSettings({ isOffline: false });
  await expect.poll(() => fetchFocuses(athlete, '2027-01-08')).toEqual(['lower']);
  expect(await fetchFocuses(athlete, '2027-01-07')).toEqual(['upper']);
});

test('logs of a past week can be corrected and deleted', async ({ phone }) => {
  await openCalendar(phone);
  await phone.pressControl('Previous week');

  await chooseOption(phone, 'Long run on Saturday', 'Edit this log');
  await phone.typeText('Distance', '10,5');
  await phone.pressControl('Save run');
  await expect(getDay(phone, 'Saturday')).toContainText('10.5 km');

  await chooseOption(phone, 'Upper body on Friday', 'Delete this log');
  await phone.pressControl('Delete log');
  await expect(getDay(phone, 'Friday')).toContainText('Missed');
});

test('other days, minutes and equipment change this week and not the next', async ({ phone }) => {
  const athlete = await openCalendar(phone);
  const fetchNextLifts = () =>
    fetchSessions(athlete, ({ weekId, kind }) => weekId === '2027-01-11' && kind === 'lift');
  const expectedLifts = await fetchNextLifts();

  await phone.pressControl(/^This week is different/);
  await phone.pressControl('Tuesday', 'checkbox');
  await phone.pressControl('30 min', 'radio');
  await phone.pressControl('Bodyweight', 'radio');
  await phone.pressControl('Preview week');
  await expect(phone.getText(/push-up/i).first()).toBeVisible();
  await phone.pressControl('Apply');

  await expect(phone.getText('5 days a week · 30 min · Bodyweight only')).toBeVisible();
  await expect(getDay(phone, 'Tuesday')).toContainText('Rest day');
  expect(await fetchNextLifts()).toEqual(expectedLifts);
});
