import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";

import type { Haptics } from "../services/system";

export const expoHaptics: Haptics = {
  playSelection: () => void selectionAsync(),
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
};
