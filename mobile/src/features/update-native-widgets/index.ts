export { startWidgetUpdates } from "./model/startWidgetUpdates";
