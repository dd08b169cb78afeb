import { getDefaultConfig } from 'expo/metro-config.js';

const config = getDefaultConfig(import.meta.dirname);
// In a browser, expo-sqlite runs as WebAssembly.
config.resolver.assetExts.push('wasm');

export default config;
