import { cp } from 'node:fs/promises';
import path from 'node:path';
import { withDangerousMod } from 'expo/config-plugins.js';

/** A config plugin that adds the file at `assetPath` as a drawable resource of the same name. */
export function withAndroidDrawable(config, assetPath) {
  async function copyDrawable(modConfig) {
    const { projectRoot, platformProjectRoot } = modConfig.modRequest;
    await cp(
      path.resolve(projectRoot, assetPath),
      path.join(platformProjectRoot, 'app/src/main/res/drawable', path.basename(assetPath)),
    );
    return modConfig;
  }

  return withDangerousMod(config, ['android', copyDrawable]);
}
