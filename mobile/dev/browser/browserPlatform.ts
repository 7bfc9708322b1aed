import "./emulatePhoneBehavior";

import { browserLocalPersistence, type Persistence } from "firebase/auth";

import { ExpoMealCamera } from "@/shared/adapters/meal-camera/ExpoMealCamera";
import type { DeviceServices } from "@/shared/services/services";

import { BrowserDateTimePicker } from "./BrowserDateTimePicker";
import { browserDeviceAuth, browserScreenPrivacy } from "./browserDeviceSecurity";
import { browserDocumentPicker } from "./browserDocumentPicker";
import { browserFileSharing, browserTemporaryFiles } from "./browserFiles";
import { browserHomeWidget } from "./browserHomeWidget";
import { browserNetwork } from "./browserNetwork";
import { browserBackgroundTasks, browserTextSharing } from "./browserPartnerServices";
import { createBrowserHealthStore } from "./createBrowserHealthStore";
import { createBrowserNotifications } from "./createBrowserNotifications";
import { createBrowserPhotoStore } from "./createBrowserPhotoStore";
import { createBrowserRegion } from "./createBrowserRegion";

export function createAuthPersistence(): Persistence {
  return browserLocalPersistence;
}

export function createDeviceServices(): DeviceServices {
  return {
    backgroundTasks: browserBackgroundTasks,
    DateTimePicker: BrowserDateTimePicker,
    dialogs: { requestConfirmation: async ({ title, message }) => window.confirm(`${title}\n\n${message}`) },
    documentPicker: browserDocumentPicker,
    network: browserNetwork,
    notifications: createBrowserNotifications(),
    deviceAuth: browserDeviceAuth,
    fileSharing: browserFileSharing,
    healthStore: createBrowserHealthStore(),
    homeWidget: browserHomeWidget,
    MealCamera: ExpoMealCamera,
    photoStore: createBrowserPhotoStore(),
    region: createBrowserRegion(),
    screenPrivacy: browserScreenPrivacy,
    temporaryFiles: browserTemporaryFiles,
    textSharing: browserTextSharing,
    systemAppearance: {
      setColorScheme: scheme =>
        document.documentElement.style.setProperty("color-scheme", scheme === "system" ? "light dark" : scheme),
    },
  };
}
