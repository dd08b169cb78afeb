import { getForegroundPermissionsAsync, hasServicesEnabledAsync } from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { location } from './location.js';

jest.mock('expo-location', () => ({
  Accuracy: {},
  ActivityType: {},
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const [[, runTask]] = defineTask.mock.calls;

test.each([
  ['granted', true, { granted: true, ios: { accuracy: 'full' } }],
  ['approximate', true, { granted: true, ios: { accuracy: 'reduced' } }],
  ['approximate', true, { granted: true, android: { accuracy: 'coarse' } }],
  ['denied', true, { granted: false }],
  ['off', false, { granted: false }],
])(
  'reports %s when services are %s and the permission is %j',
  async (expectedAccess, isEnabled, permission) => {
    hasServicesEnabledAsync.mockResolvedValue(isEnabled);
    getForegroundPermissionsAsync.mockResolvedValue(permission);

    expect(await location.getAccess()).toBe(expectedAccess);
  },
);

test('delivers the task’s locations as fixes with whole milliseconds', async () => {
  const listener = jest.fn();
  location.setFixListener(listener);

  await runTask({
    data: {
      locations: [{ timestamp: 1000.6, coords: { latitude: 45, longitude: -30, accuracy: 4 } }],
    },
  });

  expect(listener).toHaveBeenCalledWith([
    { timestampMs: 1001, latitude: 45, longitude: -30, accuracyM: 4 },
  ]);
});
