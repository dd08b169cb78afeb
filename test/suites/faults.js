import { dropFileDatabase } from '../server/testApi.js';
import { listTestPaths, runTestFile } from './support/testFiles.js';

for (const path of ['test/faults', 'dev/server'].flatMap(listTestPaths)) {
  await runTestFile(path);
  await dropFileDatabase();
}
