import { createFoodCatalog } from "@steadyplate/food-catalog";
import { randomUUID } from "expo-crypto";
import { openSettings, openURL } from "expo-linking";

import { createMmkvStorageProvider } from "@/shared/adapters/createMmkvStorageProvider";
import { expoHaptics } from "@/shared/adapters/expoHaptics";
import { expoImages } from "@/shared/adapters/expoImages";
import { nativeAppLifecycle } from "@/shared/adapters/nativeAppLifecycle";
import { systemClock } from "@/shared/adapters/systemClock";
import { ExpoVideoPlayer } from "@/shared/adapters/video/ExpoVideoPlayer";
import { WebViewVideoEncoder } from "@/shared/adapters/video/WebViewVideoEncoder";
import { viewShotCapture } from "@/shared/adapters/viewShotCapture";
import type { RuntimeServices } from "@/shared/services/services";

export function createRuntimeServices(): RuntimeServices {
  return {
    appLifecycle: nativeAppLifecycle,
    clock: systemClock,
    externalLinks: { openUrl: async url => void (await openURL(url)), openAppSettings: openSettings },
    foodCatalog: createFoodCatalog(),
    haptics: expoHaptics,
    idGenerator: { createId: randomUUID },
    images: expoImages,
    storageProvider: createMmkvStorageProvider(),
    VideoEncoder: WebViewVideoEncoder,
    VideoPlayer: ExpoVideoPlayer,
    viewCapture: viewShotCapture,
  };
}
