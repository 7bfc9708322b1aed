import { t } from "../../i18n";
import type { WidgetContent } from "../../services/homeWidget";

/** Equals the widget name of both plugins in app.config.ts. */
export const WIDGET_NAME = "WeightWidget";
export const WIDGET_URL = "steadyplate://weigh-in";

export const SIGNED_OUT_CONTENT: WidgetContent = {
  title: t("common.appName"),
  headline: t("homeWidget.signIn"),
  unit: "",
  trend: "",
  streak: "",
  status: "",
  isOnPace: false,
  forecast: "",
};
