export { formatDayLabel } from "./formatDayLabel";
export { t } from "./translate";
