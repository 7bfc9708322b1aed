import { createWidget } from "expo-widgets";

import { toLocalInstant } from "../../lib/calendarDate";
import type { HomeWidget, WidgetContent } from "../../services/homeWidget";
import { colorsByScheme } from "../../ui/theme/colors";
import { IosWidgetLayout, type IosWidgetProps } from "./IosWidgetLayout";
import { SIGNED_OUT_CONTENT, WIDGET_NAME, WIDGET_URL } from "./widgetDefinition";

function createProps(content: WidgetContent): IosWidgetProps {
  return { ...content, url: WIDGET_URL, colorsByScheme };
}

/** Must be called at start-up: the extension shows an error until `createWidget` has stored the layout. */
export function createHomeWidget(): HomeWidget {
  const widget = createWidget(WIDGET_NAME, IosWidgetLayout);
  return {
    setTimeline: async entries =>
      widget.updateTimeline(
        entries.map(({ date, content }) => ({ date: toLocalInstant(date, "00:00"), props: createProps(content) })),
      ),
    clearTimeline: async () => widget.updateSnapshot(createProps(SIGNED_OUT_CONTENT)),
  };
}
