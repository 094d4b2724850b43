import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import plist from '@expo/plist';
import { IOSConfig, withFinalizedMod, type ConfigPlugin } from 'expo/config-plugins';

const EXTENSION = 'expo-sharing-extension';
const FILE_NAME = 'PrivacyInfo.xcprivacy';

/** Apple's codes for data that stays inside the app group: the share, and the age of its files. */
const REASONS = { UserDefaults: '1C8F.1', FileTimestamp: 'C617.1' };

const MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: [],
  NSPrivacyAccessedAPITypes: Object.entries(REASONS).map(([api, reason]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${api}`,
    NSPrivacyAccessedAPITypeReasons: [reason],
  })),
};

function addToExtensionTarget(projectRoot: string): void {
  const project = IOSConfig.XcodeUtils.getPbxproj(projectRoot);
  const [targetUuid, target] = IOSConfig.Target.findNativeTargetByName(project, EXTENSION);

  // A build phase is found by its comment. expo-sharing gives this one another, so the file would
  // go to the app's target.
  const phases = project.hash.project.objects.PBXResourcesBuildPhase;
  for (const phase of target.buildPhases) {
    if (phase.value in phases) phase.comment = phases[`${phase.value}_comment`] = 'Resources';
  }

  IOSConfig.XcodeUtils.addResourceFileToGroup({
    project,
    targetUuid,
    groupName: EXTENSION,
    filepath: FILE_NAME,
    isBuildFile: true,
  });
  writeFileSync(project.filepath, project.writeSync());
}

/**
 * The share extension uses APIs that need a declared reason, and expo-sharing declares none.
 * This runs last, once expo-sharing has made the extension's target.
 */
const withSharePrivacyManifest: ConfigPlugin = (config) =>
  withFinalizedMod(config, [
    'ios',
    (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      writeFileSync(join(platformProjectRoot, EXTENSION, FILE_NAME), plist.build(MANIFEST));
      addToExtensionTarget(projectRoot);
      return mod;
    },
  ]);

export default withSharePrivacyManifest;
