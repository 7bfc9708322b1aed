import { browserLocalPersistence, type Persistence } from "firebase/auth";
import { TextInput } from "react-native";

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

// @gorhom/bottom-sheet calls currentlyFocusedInput, which react-native-web has under its former name.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

// A browser scrolls to a field that takes the focus while its sheet is still sliding in, which displaces the sheet.
HTMLInputElement.prototype.focus = function focusWithoutScrolling(): void {
  HTMLElement.prototype.focus.call(this, { preventScroll: true });
};

// react-native-web ignores the thumbColor of a switch that is on.
document.head.insertAdjacentHTML(
  "beforeend",
  '<style>div:has(+ input[role="switch"]) { background: #F9FAFB !important }</style>',
);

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
    photoStore: createBrowserPhotoStore(),
    screenPrivacy: browserScreenPrivacy,
    temporaryFiles: browserTemporaryFiles,
    textSharing: browserTextSharing,
    systemAppearance: {
      setColorScheme: scheme =>
        document.documentElement.style.setProperty("color-scheme", scheme === "system" ? "light dark" : scheme),
    },
  };
}
