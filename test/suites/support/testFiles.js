// `node --test` starts a process for each file, and loading and optimising the domain takes longer
// than most files' tests. A suite therefore runs many files in one process.
import { readdirSync } from 'node:fs';
import { describe } from 'node:test';

const ROOT_DIRECTORY = new URL('../../../', import.meta.url);

/** `directory` and the returned paths are relative to the repository. */
export function listTestPaths(directory) {
  return readdirSync(new URL(directory, ROOT_DIRECTORY), { recursive: true })
    .filter((path) => path.endsWith('.test.js'))
    .map((path) => `${directory}/${path}`)
    .sort();
}

/** Runs the file as one `describe` block, which scopes its hooks. */
export function runTestFile(path) {
  return describe(path, () => import(new URL(path, ROOT_DIRECTORY)));
}
