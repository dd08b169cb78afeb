import { dropFileDatabase } from '../server/testApi.js';
import { listTestPaths, runTestFile } from './support/testFiles.js';

for (const path of listTestPaths('server/src')) {
  await runTestFile(path);
  await dropFileDatabase();
}
