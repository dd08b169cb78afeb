import { getDefaultConfig } from 'expo/metro-config.js';

const config = getDefaultConfig(import.meta.dirname);
// As in React Native's own configuration, Babel compiles imports. Expo's transform adds a getter for
// each export, which costs 0.16 MB of bytecode.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

export default config;
