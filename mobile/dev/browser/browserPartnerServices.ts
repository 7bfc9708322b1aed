import type { BackgroundTasks } from "@/shared/services/backgroundTasks";
import type { TextSharing } from "@/shared/services/textSharing";

/** A browser runs no background task. */
export const browserBackgroundTasks: BackgroundTasks = {
  defineTask: () => undefined,
  setTaskRegistered: async () => undefined,
};

export const browserTextSharing: TextSharing = {
  shareText: async text => void window.prompt("Share sheet", text),
};
