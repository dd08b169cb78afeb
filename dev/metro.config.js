import appConfig from '@kilomile/app/metro.config.js';
import { getDefaultConfig } from 'expo/metro-config.js';

const config = getDefaultConfig(import.meta.dirname);
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;
// In a browser, expo-sqlite runs as WebAssembly.
config.resolver.assetExts.push('wasm');

export default config;
