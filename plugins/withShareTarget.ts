import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  CodeGenerator,
  withFinalizedMod,
  withMainActivity,
  type ConfigPlugin,
} from 'expo/config-plugins';

/** iOS's share sheet would list the app as "expo-sharing-extension". */
const withExtensionName: ConfigPlugin = (config) =>
  withFinalizedMod(config, [
    'ios',
    (mod) => {
      const file = join(mod.modRequest.platformProjectRoot, 'expo-sharing-extension/Info.plist');
      const name = /(?<=<key>CFBundleDisplayName<\/key>\s*<string>)[^<]*/;
      writeFileSync(file, readFileSync(file, 'utf8').replace(name, config.name));
      return mod;
    },
  ]);

const KOTLIN = `\
    val fromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (intent.action == android.content.Intent.ACTION_SEND && (fromRecents || savedInstanceState != null)) {
      intent = android.content.Intent(android.content.Intent.ACTION_MAIN)
    }`;

/** Android starts a killed app with the intent that first opened it, so an old share would load again. */
const withoutReplayedShares: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: KOTLIN,
      anchor: /super\.onCreate\(/,
      offset: 0,
      tag: 'without-replayed-shares',
      comment: '//',
    }).contents;
    return mod;
  });

/** What expo-sharing's own plugin leaves undone. */
const withShareTarget: ConfigPlugin = (config) => withoutReplayedShares(withExtensionName(config));

export default withShareTarget;
