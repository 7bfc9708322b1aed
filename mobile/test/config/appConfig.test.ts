import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import path from "node:path";

import { APP_VERSION } from "@/shared/config/appVersion";

const config = JSON.parse(
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"], {
    cwd: path.resolve(__dirname, "../.."),
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    encoding: "utf8",
  }),
);
const { infoPlist, entitlements } = config._internal.modResults.ios;
const {
  manifest: { manifest },
  gradleProperties,
} = config._internal.modResults.android;

function listAndroidPermissions({ isRemoved }) {
  return manifest["uses-permission"]
    .filter(({ $ }) => ($["tools:node"] === "remove") === isRemoved)
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""))
    .sort();
}

describe("iOS", () => {
  const purposeKeys = Object.keys(infoPlist).filter(key => key.endsWith("UsageDescription"));

  test.each(["Camera", "FaceID", "HealthShare", "HealthUpdate", "PhotoLibrary", "PhotoLibraryAdd"])(
    "has its own %s purpose string",
    name => {
      expect(infoPlist[`NS${name}UsageDescription`]).toMatch(/^Steadyplate /);
    },
  );

  test("has no purpose string for the microphone, location or tracking", () => {
    expect(purposeKeys.filter(key => /Microphone|Location|Tracking/.test(key))).toEqual([]);
  });

  test("is entitled to HealthKit, the widget's app group and notifications only", () => {
    expect(entitlements).toEqual({
      "aps-environment": "development",
      "com.apple.developer.healthkit": true,
      "com.apple.security.application-groups": ["group.com.steadyplate.app"],
    });
  });

  test("permits the background task that collects nudges", () => {
    expect(infoPlist.UIBackgroundModes).toContain("processing");
    expect(infoPlist.BGTaskSchedulerPermittedIdentifiers).toEqual(["com.expo.modules.backgroundtask.processing"]);
  });

  test("declares the widget extension", () => {
    expect(config.extra.eas.build.experimental.ios.appExtensions).toMatchObject([
      { bundleIdentifier: "com.steadyplate.app.widgets" },
    ]);
  });
});

describe("Android", () => {
  const [application] = manifest.application;

  test("requests only the permissions that the app uses", () => {
    expect(listAndroidPermissions({ isRemoved: false })).toEqual([
      "CAMERA",
      "INTERNET",
      "POST_NOTIFICATIONS",
      "SCHEDULE_EXACT_ALARM",
      "USE_BIOMETRIC",
      "USE_FINGERPRINT",
      "VIBRATE",
      "health.READ_WEIGHT",
      "health.WRITE_WEIGHT",
    ]);
  });

  test("removes the microphone and storage permissions that libraries declare", () => {
    expect(listAndroidPermissions({ isRemoved: true })).toEqual(
      expect.arrayContaining(["RECORD_AUDIO", "READ_EXTERNAL_STORAGE", "WRITE_EXTERNAL_STORAGE", "READ_MEDIA_IMAGES"]),
    );
  });

  test("meets the requirements of Health Connect", () => {
    expect(gradleProperties).toContainEqual({ type: "property", key: "android.minSdkVersion", value: "26" });
    expect(JSON.stringify(application.activity)).toContain("androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE");
  });

  test("declares the widget's receiver without exporting it", () => {
    expect(application.receiver.map(({ $ }) => $)).toContainEqual(
      expect.objectContaining({
        "android:name": expect.stringMatching(/\.WeightWidget$/),
        "android:exported": "false",
      }),
    );
  });
});

describe("the installed react-native-android-widget", () => {
  const readSource = fileName =>
    readFileSync(require.resolve(`react-native-android-widget/android/src/main/${fileName}`), "utf8");

  test.each(["AndroidManifest.xml", "AndroidManifestNew.xml"])("exports no provider in %s", fileName => {
    expect(readSource(fileName)).not.toContain('android:exported="true"');
  });

  test("passes the widget's image to the launcher without the provider", () => {
    const source = readSource("java/com/reactnativeandroidwidget/RNWidget.java");
    expect(source).toContain("setImageViewBitmap");
    expect(source).not.toContain("RNWidgetImageProvider");
  });
});

test("the store version equals APP_VERSION", () => {
  expect(config.version).toBe(APP_VERSION);
});
