import { Alert } from "react-native";

import { t } from "../i18n";
import type { Confirmation, Dialogs } from "../services/systemUi";

const DOUBLE_TAP_TIMEOUT_MS = 500;

function showAlert({
  title,
  message,
  confirmLabel,
  cancelLabel = t("common.cancel"),
  isDestructive,
}: Confirmation): Promise<boolean> {
  return new Promise(resolve => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: "cancel", onPress: () => resolve(false) },
        { text: confirmLabel, style: isDestructive ? "destructive" : "default", onPress: () => resolve(true) },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

/** A double tap can request a confirmation twice before its alert appears. The repeat resolves to false. */
export function createNativeDialogs(): Dialogs {
  let lastRequest = { title: "", timeMs: 0 };
  return {
    requestConfirmation: async confirmation => {
      const { title } = confirmation;
      const timeMs = performance.now();
      if (title === lastRequest.title && timeMs - lastRequest.timeMs < DOUBLE_TAP_TIMEOUT_MS) return false;
      lastRequest = { title, timeMs };
      return showAlert(confirmation);
    },
  };
}
