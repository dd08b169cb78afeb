// `node --test` starts a process for each file, and loading the catalogs takes longer than most
// files' tests. The domain is pure, so its test files can share one process.
import { readdirSync } from 'node:fs';
import { describe } from 'node:test';

const SOURCE_DIRECTORY = new URL('../../domain/src/', import.meta.url);

const testPaths = readdirSync(SOURCE_DIRECTORY, { recursive: true })
  .filter((path) => path.endsWith('.test.js'))
  .sort();

for (const path of testPaths) describe(path, () => import(new URL(path, SOURCE_DIRECTORY)));
