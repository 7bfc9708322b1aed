import { cp } from "node:fs/promises";
import path from "node:path";

import { AndroidConfig, type ConfigPlugin, withAndroidManifest, withDangerousMod } from "expo/config-plugins.js";

const withRuleResources: ConfigPlugin = config =>
  withDangerousMod(config, [
    "android",
    async modConfig => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const sourceDirectory = path.join(projectRoot, "plugins/android-backup-rules");
      await cp(sourceDirectory, path.join(platformProjectRoot, "app/src/main/res"), { recursive: true });
      return modConfig;
    },
  ]);

/** Keeps photos out of Android's cloud backup, which stops entirely above 25 MB, and the sign-in token out of all. */
const withAndroidBackupRules: ConfigPlugin = config =>
  withAndroidManifest(withRuleResources(config), manifestConfig => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults).$, {
      "android:dataExtractionRules": "@xml/data_extraction_rules",
      "android:fullBackupContent": "@xml/full_backup_content",
    });
    return manifestConfig;
  });

export default withAndroidBackupRules;
