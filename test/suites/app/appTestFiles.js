import { existsSync, readFileSync, readdirSync } from 'node:fs';
import { resolve } from 'node:path';

export const SOURCE_DIRECTORY = resolve('app/src');

// These reach the navigators, sheets and set fields, whose code differs on Android.
const ANDROID_SCREEN_TEST = /\/(App|ExerciseList)\.test\.jsx$/;
const PLATFORM_API = /Platform|BackHandler/;

function readSource(path) {
  return existsSync(path) ? readFileSync(path, 'utf8') : '';
}

function dependsOnPlatform(testPath) {
  const paths = [testPath, testPath.replace(/\.test(?=\.jsx?$)/, '')];
  return (
    ANDROID_SCREEN_TEST.test(testPath) || paths.some((path) => PLATFORM_API.test(readSource(path)))
  );
}

/** Returns every test file for iOS. For Android, only those whose result can differ. */
export function listAppTestPaths(platform) {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((path) => /\.test\.jsx?$/.test(path))
    .map((path) => resolve(SOURCE_DIRECTORY, path))
    .filter((path) => platform === 'ios' || dependsOnPlatform(path))
    .sort();
}

/** Such a file needs a module registry of its own. */
export function hasModuleMocks(testPath) {
  return readSource(testPath).includes('jest.mock(');
}
