import { copyFile } from "node:fs/promises";
import path from "node:path";

import { type ConfigPlugin, IOSConfig, withXcodeProject } from "expo/config-plugins.js";

const TARGET_NAME = "ExpoWidgetsTarget";
const FILE_NAME = "PrivacyInfo.xcprivacy";

/**
 * Declares the widget extension's use of the app group's UserDefaults. Mods run in reverse order, so this plugin must
 * be listed before expo-widgets, which creates the target.
 */
const withWidgetPrivacyManifest: ConfigPlugin = config =>
  withXcodeProject(config, async projectConfig => {
    const { modRequest, modResults: project } = projectConfig;
    await copyFile(
      path.join(modRequest.projectRoot, "plugins/WidgetPrivacyInfo.xcprivacy"),
      path.join(modRequest.platformProjectRoot, TARGET_NAME, FILE_NAME),
    );
    const [targetUuid, target] = IOSConfig.Target.findNativeTargetByName(project, TARGET_NAME);
    if (target.buildPhases.some((phase: { comment?: string }) => phase.comment === "Resources")) return projectConfig;
    project.addBuildPhase([], "PBXResourcesBuildPhase", "Resources", targetUuid);
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      filepath: FILE_NAME,
      groupName: TARGET_NAME,
      isBuildFile: true,
      project,
      targetUuid,
    });
    return projectConfig;
  });

export default withWidgetPrivacyManifest;
