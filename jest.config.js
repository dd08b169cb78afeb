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

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/app/**/*.test.{js,jsx}'],
    setupFilesAfterEnv: ['<rootDir>/test/app/setUpJest.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // With a cold cache, a file's first test also waits for Babel to compile the modules that it uses.
  testTimeout: 120_000,
  maxWorkers: '100%',
};
