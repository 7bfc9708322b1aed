import { execFileSync } from "node:child_process";
import { cpSync, mkdirSync, readFileSync, rmSync } from "node:fs";
import path from "node:path";

import { IOSConfig, XML } from "expo/config-plugins";

const APP_DIRECTORY = path.resolve(__dirname, "../..");
const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, ".cache/prebuild");
const readOutput = filePath => readFileSync(path.join(OUTPUT_DIRECTORY, filePath), "utf8");

beforeAll(() => {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const name of ["app.config.ts", "assets", "package.json", "plugins"]) {
    cpSync(path.join(APP_DIRECTORY, name), path.join(OUTPUT_DIRECTORY, name), { recursive: true });
  }
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), "prebuild", "--no-install"], {
    cwd: OUTPUT_DIRECTORY,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: "pipe",
  });
});

afterAll(() => rmSync(OUTPUT_DIRECTORY, { recursive: true }));

describe("iOS", () => {
  test("React Native starts in a scene", () => {
    expect(readOutput("ios/Steadyplate/Info.plist")).toContain("EXExpoAppSceneDelegate");
    expect(readOutput("ios/Steadyplate/AppDelegate.swift")).not.toContain("startReactNative");
  });

  describe.each(["Steadyplate", "ExpoWidgetsTarget"])("the target %s", targetName => {
    test("declares its use of the app group's defaults", () => {
      expect(readOutput(`ios/${targetName}/PrivacyInfo.xcprivacy`)).toContain("1C8F.1");
    });

    test("bundles one privacy manifest", () => {
      const project = IOSConfig.XcodeUtils.getPbxproj(OUTPUT_DIRECTORY);
      const [targetUuid] = IOSConfig.Target.findNativeTargetByName(project, targetName);
      const { files } = project.pbxResourcesBuildPhaseObj(targetUuid);
      expect(project.buildPhase("Resources", targetUuid)).toBeDefined();
      expect(files.filter(({ comment }) => comment.startsWith("PrivacyInfo.xcprivacy"))).toHaveLength(1);
    });
  });
});

describe("Android backup", () => {
  const excluded = ["mmkv/firebase-auth", "mmkv/firebase-auth.crc"];
  const readRules = name => XML.parseXMLAsync(readOutput(`android/app/src/main/res/${name}.xml`));
  const formatRule = ({ $ }) => ($.requireFlags ? `${$.path} if ${$.requireFlags}` : $.path);
  const listPaths = rules => ({ included: rules.include.map(formatRule), excluded: rules.exclude.map(formatRule) });

  test.each(['dataExtractionRules="@xml/data_extraction_rules"', 'fullBackupContent="@xml/full_backup_content"'])(
    "the manifest has %s",
    attribute => {
      expect(readOutput("android/app/src/main/AndroidManifest.xml")).toContain(attribute);
    },
  );

  test.each([
    ["cloud-backup", ["mmkv"]],
    ["device-transfer", ["mmkv", "progress-photos"]],
  ])("%s holds %j without the sign-in token", async (section, included) => {
    const rules = await readRules("xml/data_extraction_rules");
    expect(listPaths(rules["data-extraction-rules"][section][0])).toEqual({ included, excluded });
  });

  test.each([
    ["xml", ["mmkv"]],
    ["xml-v28", ["mmkv", "progress-photos if deviceToDeviceTransfer"]],
  ])("before Android 12, %s holds %j without the sign-in token", async (directory, included) => {
    const rules = await readRules(`${directory}/full_backup_content`);
    expect(listPaths(rules["full-backup-content"])).toEqual({ included, excluded });
  });
});
