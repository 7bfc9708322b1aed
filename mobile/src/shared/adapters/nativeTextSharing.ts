import { Share } from "react-native";

import type { TextSharing } from "../services/textSharing";

export const nativeTextSharing: TextSharing = {
  shareText: async text => {
    await Share.share({ message: text });
  },
};
