// Jest loads the whole app again for each test file, which takes longer than most files' tests.
// The files that mock no module therefore share a module registry.
import { relative } from 'node:path';
import { SOURCE_DIRECTORY, hasModuleMocks, listAppTestPaths } from './appTestFiles.js';

/** Declares every `shardCount`th of those files as a `describe` block, which scopes its hooks. */
export function describeShard({ platform, shardIndex = 0, shardCount = 1 }) {
  const testPaths = listAppTestPaths(platform)
    .filter((path) => !hasModuleMocks(path))
    .filter((_, index) => index % shardCount === shardIndex);

  for (const path of testPaths) {
    describe(relative(SOURCE_DIRECTORY, path), () => {
      afterAll(() => jest.clearAllMocks());
      require(path);
    });
  }
}
