import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  CodeGenerator,
  withFinalizedMod,
  withMainActivity,
  type ConfigPlugin,
} from 'expo/config-plugins';

const RULE = /<key>NSExtensionActivationRule<\/key>\s*<dict>/;
const ANY_MATCH = '<key>NSExtensionActivationDictionaryVersion</key><integer>2</integer>';

/**
 * iOS's share sheet would list the app as "expo-sharing-extension". And under version 1 of the
 * activation rule, it would list it only where it takes every kind of item on offer.
 */
const withExtensionListing: ConfigPlugin = (config) =>
  withFinalizedMod(config, [
    'ios',
    (mod) => {
      const file = join(mod.modRequest.platformProjectRoot, 'expo-sharing-extension/Info.plist');
      const name = /(?<=<key>CFBundleDisplayName<\/key>\s*<string>)[^<]*/;
      const named = readFileSync(file, 'utf8').replace(name, config.name);
      writeFileSync(
        file,
        named.includes(ANY_MATCH) ? named : named.replace(RULE, `$&${ANY_MATCH}`)
      );
      return mod;
    },
  ]);

/** Android starts a killed app with the intent that first opened it, so an old share would load again. */
const ON_CREATE = `\
    val fromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (intent.action == android.content.Intent.ACTION_SEND && (fromRecents || savedInstanceState != null)) {
      intent = android.content.Intent(android.content.Intent.ACTION_MAIN)
    }
    listSharedParts(intent)`;

/**
 * For a single share, expo-sharing reads either the text or the file, never both. For a multiple
 * share it passes on every URI, so this adds the text as a `data:` URI beside the file.
 */
const MEMBERS = `\
  override fun onNewIntent(intent: android.content.Intent) {
    listSharedParts(intent)
    super.onNewIntent(intent)
  }

  private fun listSharedParts(share: android.content.Intent) {
    if (share.action != android.content.Intent.ACTION_SEND) return
    @Suppress("DEPRECATION")
    val file = share.getParcelableExtra<android.os.Parcelable>(android.content.Intent.EXTRA_STREAM) as? android.net.Uri ?: return
    val parts = arrayListOf(file)
    share.getCharSequenceExtra(android.content.Intent.EXTRA_TEXT)?.let {
      parts.add(android.net.Uri.parse("data:text/plain," + android.net.Uri.encode(it.toString())))
    }
    share.action = android.content.Intent.ACTION_SEND_MULTIPLE
    share.putParcelableArrayListExtra(android.content.Intent.EXTRA_STREAM, parts)
  }
`;

const INSERTS = [
  { tag: 'without-replayed-shares', newSrc: ON_CREATE, anchor: /super\.onCreate\(/, offset: 0 },
  { tag: 'whole-shares', newSrc: MEMBERS, anchor: /class MainActivity\b/, offset: 1 },
];

const withShareIntents: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    for (const insert of INSERTS) {
      const src = mod.modResults.contents;
      mod.modResults.contents = CodeGenerator.mergeContents({
        ...insert,
        src,
        comment: '//',
      }).contents;
    }
    return mod;
  });

/** Completes expo-sharing's own plugin, on both platforms. */
const withShareTarget: ConfigPlugin = (config) => withShareIntents(withExtensionListing(config));

export default withShareTarget;
