export { startPartnerPublishing } from "./model/startPartnerPublishing";
export { useWeeklyScore } from "./model/useWeeklyScore";
export { PACE_POINTS_PER_KG, type WeeklyScore } from "./model/weeklyScore";
export { useHasRefusedPartnerWrite, usePendingPartnerWriteCount } from "./model/writeQueueStore";
