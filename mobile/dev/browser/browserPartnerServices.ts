import type { BackgroundTasks } from "@/shared/services/backgroundTasks";
import type { TextSharing } from "@/shared/services/textSharing";

/** A closed page runs nothing. */
export const browserBackgroundTasks: BackgroundTasks = {
  defineTask: () => undefined,
  setTaskRegistered: async () => undefined,
};

export const browserTextSharing: TextSharing = {
  shareText: async text => void window.prompt("Share sheet", text),
};
