const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const plist = require('@expo/plist').default;
const { IOSConfig, withXcodeProject } = require('expo/config-plugins');

const TARGET = 'ExpoWidgetsTarget';
const MANIFEST = 'PrivacyInfo.xcprivacy';

/**
 * The widget reads the app group's UserDefaults, and Apple wants the reason in each executable.
 * List this before expo-widgets, which makes the target: plugins run last to first.
 */
module.exports = (config) =>
  withXcodeProject(config, (xcode) => {
    const folder = join(xcode.modRequest.platformProjectRoot, TARGET);
    mkdirSync(folder, { recursive: true });
    writeFileSync(join(folder, MANIFEST), plist.build(config.ios.privacyManifests));

    const project = xcode.modResults;
    const [targetUuid, { buildPhases }] = IOSConfig.Target.findNativeTargetByName(project, TARGET);
    if (!buildPhases.some(({ comment }) => comment === 'Resources'))
      project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      project,
      targetUuid,
      filepath: MANIFEST,
      groupName: TARGET,
      isBuildFile: true,
    });
    return xcode;
  });
