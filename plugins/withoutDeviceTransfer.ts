import { join } from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';

const RULES = 'data_extraction_rules';

// Android treats each domain apart: excluding `root` leaves the others in.
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const everything = { exclude: DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };

const withRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      await XML.writeXMLAsync({
        path: join(mod.modRequest.platformProjectRoot, `app/src/main/res/xml/${RULES}.xml`),
        xml: {
          'data-extraction-rules': { 'cloud-backup': everything, 'device-transfer': everything },
        },
      });
      return mod;
    },
  ]);

/** From Android 12, `allowBackup: false` stops cloud backup but not transfer to another phone. */
const withoutDeviceTransfer: ConfigPlugin = (config) =>
  withAndroidManifest(withRulesFile(config), (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES}`;
    return mod;
  });

export default withoutDeviceTransfer;
