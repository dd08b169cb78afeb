import { listTestPaths, runTestFile } from './support/testFiles.js';

for (const path of listTestPaths('domain/src')) await runTestFile(path);
