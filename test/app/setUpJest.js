import 'react-native-gesture-handler/jestSetup.js';
import { configure } from '@testing-library/react-native';
import React from 'react';
import { Platform } from 'react-native';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock.js'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native/Libraries/Modal/Modal', () => require('./fakes/FakeModal.js'));
// react-native-modal uses the deprecated InteractionManager, which would warn in every test file.
jest.mock('react-native/Libraries/Utilities/warnOnce');

// In development React captures a stack trace for each element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;
// React reads this clock for every component, and the preset's mock records each call. While it
// is constant, React also stops capturing stack traces after 10,000 elements.
performance.now = () => 0;
// Sheets open and close at once, instead of rendering every frame.
Platform.constants.isDisableAnimations = true;
configure({ asyncUtilTimeout: 15_000 });

afterEach(() => jest.useRealTimers());

// React ends no transition while another is pending, also one of an unmounted tree. A test can end
// on a sheet that a transition awaits, so each transition ends with its test at the latest.
const { startTransition } = React;
let endTransitions;
beforeEach(() => {
  const testEnd = new Promise((resolve) => (endTransitions = resolve));
  React.startTransition = (action) => startTransition(() => Promise.race([action(), testEnd]));
});
afterEach(() => endTransitions());
