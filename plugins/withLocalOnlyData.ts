import { cp } from 'node:fs/promises';
import { join } from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from 'expo/config-plugins';

const withSourceSets: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(join(projectRoot, 'plugins/android'), join(platformProjectRoot, 'app/src'), {
        recursive: true,
      });
      return modConfig;
    },
  ]);

const withBackupRules: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    return modConfig;
  });

/** Adds plugins/android: a release manifest without network access, and no cloud backup. */
const withLocalOnlyData: ConfigPlugin = (config) => withBackupRules(withSourceSets(config));

export default withLocalOnlyData;
