import { cpSync } from 'node:fs';
import { join } from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';

const withFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      const resources = join(platformProjectRoot, 'app/src/main/res');
      cpSync(join(projectRoot, 'assets/android'), resources, { recursive: true });
      return mod;
    },
  ]);

/** Adds `assets/android`: the reminders' icon, and what may go to the cloud or the next phone. */
const withAndroidResources: ConfigPlugin = (config) =>
  withAndroidManifest(withFiles(config), (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });

export default withAndroidResources;
