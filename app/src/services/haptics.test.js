import { describeOnPlatform } from '@kilomile/test/app/platformTests.js';
import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { haptics } from './haptics.js';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
}));

describeOnPlatform('ios', () => {
  test.each([
    [1, 'soft'],
    [2, 'light'],
    [3, 'medium'],
    [4, 'heavy'],
  ])('plays intensity %d as a %s impact', (intensity, expectedStyle) => {
    haptics.playPulse(intensity);

    expect(impactAsync).toHaveBeenLastCalledWith(expectedStyle);
  });
});

describeOnPlatform('android', () => {
  test.each([
    [1, 'clock-tick'],
    [2, 'context-click'],
    [3, 'virtual-key'],
    [4, 'long-press'],
  ])('plays intensity %d as %s feedback', (intensity, expectedType) => {
    haptics.playPulse(intensity);

    expect(performAndroidHapticsAsync).toHaveBeenLastCalledWith(expectedType);
  });

  test('avoids impactAsync, which ignores the system setting', () => {
    haptics.playPulse(4);

    expect(impactAsync).not.toHaveBeenCalled();
  });
});
