// For `npm run test:app`. The root configuration runs any one file alone, on either platform.
import { resolve } from 'node:path';
import rootConfig from '../../../jest.config.js';
import { hasModuleMocks, listAppTestPaths } from './appTestFiles.js';

const rootDir = resolve(import.meta.dirname, '../../..');

function createProject(project) {
  const platform = project.displayName;
  const testMatch = [
    `<rootDir>/test/suites/app/${platform}*.js`,
    ...listAppTestPaths(platform).filter(hasModuleMocks),
  ];
  return { ...project, rootDir, testMatch };
}

export default { ...rootConfig, rootDir, projects: rootConfig.projects.map(createProject) };
