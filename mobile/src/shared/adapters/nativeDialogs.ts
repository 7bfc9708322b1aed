import { Alert } from "react-native";

import { t } from "../i18n";
import type { Dialogs } from "../services/systemUi";

export const nativeDialogs: Dialogs = {
  requestConfirmation: ({ title, message, confirmLabel, cancelLabel = t("common.cancel"), isDestructive }) =>
    new Promise(resolve => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: "cancel", onPress: () => resolve(false) },
          { text: confirmLabel, style: isDestructive ? "destructive" : "default", onPress: () => resolve(true) },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),
};
