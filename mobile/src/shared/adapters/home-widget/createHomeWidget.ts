import { createElement } from "react";
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from "react-native-android-widget";

import type { HomeWidget, WidgetEntry } from "../../services/homeWidget";
import { createMmkvStorageProvider } from "../createMmkvStorageProvider";
import { systemClock } from "../systemClock";
import { AndroidWidgetLayout } from "./AndroidWidgetLayout";
import { SIGNED_OUT_CONTENT, WIDGET_NAME } from "./widgetDefinition";

const TIMELINE_KEY = "timeline";

/**
 * Android has no widget timeline, so each periodic update draws the stored entry of the current date.
 * Must be called from the entry file: such an update starts the app without a root component.
 */
export function createHomeWidget(): HomeWidget {
  const storage = createMmkvStorageProvider().openStorage("home-widget");

  function renderCurrentEntry({ width: widthDp, height: heightDp }: WidgetInfo): WidgetRepresentation {
    const entries: WidgetEntry[] = JSON.parse(storage.getString(TIMELINE_KEY) ?? "[]");
    const currentDate = systemClock.getCurrentDate();
    // After westward travel the current date can precede every entry.
    const entry = entries.findLast(({ date }) => date <= currentDate) ?? entries[0];
    const content = entry?.content ?? SIGNED_OUT_CONTENT;
    return {
      light: createElement(AndroidWidgetLayout, { content, widthDp, heightDp, scheme: "light" }),
      dark: createElement(AndroidWidgetLayout, { content, widthDp, heightDp, scheme: "dark" }),
    };
  }

  async function setTimeline(entries: WidgetEntry[]): Promise<void> {
    storage.set(TIMELINE_KEY, JSON.stringify(entries));
    await requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: renderCurrentEntry });
  }

  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => renderWidget(renderCurrentEntry(widgetInfo)));
  return { setTimeline, clearTimeline: () => setTimeline([]) };
}
