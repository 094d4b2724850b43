import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

/** AsyncStorage on Android refuses writes past 6 MB in all. The size is a ceiling, not reserved. */
const withStorageSize: ConfigPlugin<{ megabytes: number }> = (config, { megabytes }) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes)
    );
    return mod;
  });

export default withStorageSize;
