import { browserLocalPersistence, type Persistence } from "firebase/auth";
import { TextInput } from "react-native";

import type { DeviceServices } from "@/shared/services/services";

import { BrowserDateTimePicker } from "./BrowserDateTimePicker";
import { browserDeviceAuth, browserScreenPrivacy } from "./browserDeviceSecurity";
import { browserFileSharing, browserTemporaryFiles } from "./browserFiles";
import { browserHomeWidget } from "./browserHomeWidget";
import { browserNetwork } from "./browserNetwork";
import { createBrowserHealthStore } from "./createBrowserHealthStore";
import { createBrowserNotifications } from "./createBrowserNotifications";
import { createBrowserPhotoStore } from "./createBrowserPhotoStore";

// @gorhom/bottom-sheet calls currentlyFocusedInput, which react-native-web has under its former name.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

export function createAuthPersistence(): Persistence {
  return browserLocalPersistence;
}

export function createDeviceServices(): DeviceServices {
  return {
    DateTimePicker: BrowserDateTimePicker,
    dialogs: { requestConfirmation: async ({ title, message }) => window.confirm(`${title}\n\n${message}`) },
    network: browserNetwork,
    notifications: createBrowserNotifications(),
    deviceAuth: browserDeviceAuth,
    fileSharing: browserFileSharing,
    healthStore: createBrowserHealthStore(),
    homeWidget: browserHomeWidget,
    photoStore: createBrowserPhotoStore(),
    screenPrivacy: browserScreenPrivacy,
    temporaryFiles: browserTemporaryFiles,
    systemAppearance: {
      setColorScheme: scheme =>
        document.documentElement.style.setProperty("color-scheme", scheme === "system" ? "light dark" : scheme),
    },
  };
}
