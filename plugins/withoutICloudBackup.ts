import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const excludeInSwift = (folder: string): string => `\
    if let documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var folder = documents.appendingPathComponent("${folder}", isDirectory: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? FileManager.default.createDirectory(at: folder, withIntermediateDirectories: true)
      try? folder.setResourceValues(values)
    }`;

/** iOS backs up Documents, and expo-file-system has no switch, so each launch marks the folder. */
const withoutICloudBackup: ConfigPlugin<{ folder: string }> = (config, { folder }) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: excludeInSwift(folder),
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'without-icloud-backup',
      comment: '//',
    }).contents;
    return mod;
  });

export default withoutICloudBackup;
