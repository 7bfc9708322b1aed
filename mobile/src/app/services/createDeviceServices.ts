import { Appearance } from "react-native";

import { createExpoNetwork } from "@/shared/adapters/createExpoNetwork";
import { createExpoNotifications } from "@/shared/adapters/createExpoNotifications";
import { createScreenPrivacy } from "@/shared/adapters/createScreenPrivacy";
import { expoDeviceAuth } from "@/shared/adapters/expoDeviceAuth";
import { expoPhotoStore } from "@/shared/adapters/expoPhotoStore";
import { expoFileSharing, expoTemporaryFiles } from "@/shared/adapters/expoTemporaryFiles";
import { createHealthStore } from "@/shared/adapters/health/createHealthStore";
import { createHomeWidget } from "@/shared/adapters/home-widget/createHomeWidget";
import { NativeDateTimePicker } from "@/shared/adapters/NativeDateTimePicker";
import { nativeDialogs } from "@/shared/adapters/nativeDialogs";
import type { DeviceServices } from "@/shared/services/services";

export function createDeviceServices(): DeviceServices {
  return {
    DateTimePicker: NativeDateTimePicker,
    dialogs: nativeDialogs,
    network: createExpoNetwork(),
    notifications: createExpoNotifications(),
    deviceAuth: expoDeviceAuth,
    fileSharing: expoFileSharing,
    healthStore: createHealthStore(),
    homeWidget: createHomeWidget(),
    photoStore: expoPhotoStore,
    screenPrivacy: createScreenPrivacy(),
    temporaryFiles: expoTemporaryFiles,
    systemAppearance: {
      setColorScheme: scheme => Appearance.setColorScheme(scheme === "system" ? "unspecified" : scheme),
    },
  };
}
