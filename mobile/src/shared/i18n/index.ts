export { findStoreLabel } from "./findStoreLabel";
export { formatDate, formatDateTime, formatDayLabel, formatTime, setDateRegion } from "./formatDate";
export { t } from "./translate";
