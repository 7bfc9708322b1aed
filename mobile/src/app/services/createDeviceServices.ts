import { Appearance } from "react-native";

import { createExpoNetwork } from "@/shared/adapters/createExpoNetwork";
import { NativeDateTimePicker } from "@/shared/adapters/NativeDateTimePicker";
import { nativeDialogs } from "@/shared/adapters/nativeDialogs";
import type { DeviceServices } from "@/shared/services/services";

export function createDeviceServices(): DeviceServices {
  return {
    DateTimePicker: NativeDateTimePicker,
    dialogs: nativeDialogs,
    network: createExpoNetwork(),
    systemAppearance: {
      setColorScheme: scheme => Appearance.setColorScheme(scheme === "system" ? "unspecified" : scheme),
    },
  };
}
