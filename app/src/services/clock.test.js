import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';
import { clock } from './clock.js';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-09T05:00:00Z') }));

test.each([
  ['America/Los_Angeles', '2027-01-08'],
  ['Europe/Berlin', '2027-01-09'],
  [null, '2027-01-09'],
])('gives the date in the phone’s time zone, %s', (timeZone, expectedDate) => {
  getCalendars.mockReturnValue([{ timeZone }]);

  expect(clock.getToday()).toBe(expectedDate);
});

test('ticks four times a minute', () => {
  const listener = jest.fn();
  clock.subscribeToTicks(listener);

  jest.advanceTimersByTime(60_000);

  expect(listener).toHaveBeenCalledTimes(4);
});

test('ticks when the app resumes', () => {
  const listener = jest.fn();
  clock.subscribeToTicks(listener);
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  emitAppState('active');

  expect(listener).toHaveBeenCalledTimes(1);
});

test('stops ticking after unsubscribing', () => {
  const listener = jest.fn();
  const unsubscribe = clock.subscribeToTicks(listener);

  unsubscribe();
  jest.advanceTimersByTime(60_000);

  expect(listener).not.toHaveBeenCalled();
});
