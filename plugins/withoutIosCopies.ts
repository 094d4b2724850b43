import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

/** iOS backs up Documents, and expo-file-system has no switch, so each launch marks the folders. */
const excludeFromBackup = (folders: string[]): string => `\
    if let documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      for name in ${JSON.stringify(folders)} {
        var folder = documents.appendingPathComponent(name, isDirectory: true)
        var values = URLResourceValues()
        values.isExcludedFromBackup = true
        try? FileManager.default.createDirectory(at: folder, withIntermediateDirectories: true)
        try? folder.setResourceValues(values)
      }
    }`;

/** expo/fetch uses the shared cache. The first line clears what earlier releases left there. */
const NO_URL_CACHE = `\
    URLCache.shared.removeAllCachedResponses()
    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0, directory: nil)`;

/** Keeps iOS from making copies of its own: of `folders` in iCloud, and of loaded pages on disk. */
const withoutIosCopies: ConfigPlugin<{ folders: string[] }> = (config, { folders }) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: `${excludeFromBackup(folders)}\n${NO_URL_CACHE}`,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'without-ios-copies',
      comment: '//',
    }).contents;
    return mod;
  });

export default withoutIosCopies;
