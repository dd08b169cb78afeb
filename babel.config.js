// Jest compiles every module once for each platform, and loads it again for each test file.
const JEST_OPTIONS = {
  // The profile that Metro selects for Hermes. It leaves classes and async functions as they are.
  unstable_transformProfile: 'hermes-stable',
  // The mock of reanimated runs no worklet on a UI thread.
  reanimated: false,
  worklets: false,
};

module.exports = {
  presets: ['babel-preset-expo'],
  env: { test: { presets: [['babel-preset-expo', JEST_OPTIONS]] } },
  overrides: [
    {
      // A module loads on first use, unless a test file imports it and may expect its side effects.
      exclude: /\.test\.jsx?$/,
      env: {
        test: { presets: [['babel-preset-expo', { ...JEST_OPTIONS, lazyImports: () => true }]] },
      },
    },
  ],
};
