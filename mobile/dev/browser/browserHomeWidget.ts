import type { HomeWidget } from "@/shared/services/homeWidget";

const TIMELINE_KEY = "dev.widgetTimeline";

/** A browser has no widgets, so the timeline goes to local storage for inspection. */
export const browserHomeWidget: HomeWidget = {
  setTimeline: async entries => localStorage.setItem(TIMELINE_KEY, JSON.stringify(entries)),
  clearTimeline: async () => localStorage.removeItem(TIMELINE_KEY),
};
