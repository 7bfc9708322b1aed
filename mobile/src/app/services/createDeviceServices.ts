import { Appearance } from "react-native";

import { createExpoNetwork } from "@/shared/adapters/createExpoNetwork";
import { createExpoNotifications } from "@/shared/adapters/createExpoNotifications";
import { createExpoRegion } from "@/shared/adapters/createExpoRegion";
import { createNativeDialogs } from "@/shared/adapters/createNativeDialogs";
import { createScreenPrivacy } from "@/shared/adapters/createScreenPrivacy";
import { expoBackgroundTasks } from "@/shared/adapters/expoBackgroundTasks";
import { expoDeviceAuth } from "@/shared/adapters/expoDeviceAuth";
import { expoDocumentPicker } from "@/shared/adapters/expoDocumentPicker";
import { expoPhotoStore } from "@/shared/adapters/expoPhotoStore";
import { expoFileSharing, expoTemporaryFiles } from "@/shared/adapters/expoTemporaryFiles";
import { createHealthStore } from "@/shared/adapters/health/createHealthStore";
import { createHomeWidget } from "@/shared/adapters/home-widget/createHomeWidget";
import { NativeMealCamera } from "@/shared/adapters/meal-camera/NativeMealCamera";
import { nativeAppLifecycle } from "@/shared/adapters/nativeAppLifecycle";
import { NativeDateTimePicker } from "@/shared/adapters/NativeDateTimePicker";
import { nativeTextSharing } from "@/shared/adapters/nativeTextSharing";
import type { DeviceServices } from "@/shared/services/services";

export function createDeviceServices(): DeviceServices {
  return {
    backgroundTasks: expoBackgroundTasks,
    DateTimePicker: NativeDateTimePicker,
    dialogs: createNativeDialogs(),
    documentPicker: expoDocumentPicker,
    network: createExpoNetwork(nativeAppLifecycle),
    notifications: createExpoNotifications(),
    deviceAuth: expoDeviceAuth,
    fileSharing: expoFileSharing,
    healthStore: createHealthStore(),
    homeWidget: createHomeWidget(),
    MealCamera: NativeMealCamera,
    photoStore: expoPhotoStore,
    region: createExpoRegion(nativeAppLifecycle),
    screenPrivacy: createScreenPrivacy(),
    temporaryFiles: expoTemporaryFiles,
    textSharing: nativeTextSharing,
    systemAppearance: {
      setColorScheme: scheme => Appearance.setColorScheme(scheme === "system" ? "unspecified" : scheme),
    },
  };
}
