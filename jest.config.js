const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@notifee',
  '@lobehub',
  'p-limit',
  'yocto-queue',
];

// Reading a global in Jest's sandbox is many times slower than reading a module's own variable.
const INJECTED_GLOBALS = [
  'Array',
  'Boolean',
  'Error',
  'Infinity',
  'JSON',
  'Map',
  'Math',
  'Number',
  'Object',
  'Set',
  'String',
  'isFinite',
  'isNaN',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/app/**/*.test.{js,jsx}'],
    setupFilesAfterEnv: ['<rootDir>/test/app/setUpJest.js'],
    sandboxInjectedGlobals: INJECTED_GLOBALS,
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
      '/node_modules/.+/lib/commonjs/.+\\.js$',
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // With a cold cache, a file's first test also waits for Babel to compile the modules that it uses.
  testTimeout: 120_000,
  maxWorkers: '100%',
};
