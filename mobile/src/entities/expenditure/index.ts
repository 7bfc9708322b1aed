export { createAnsweredWeekStore } from "./model/answeredWeekStore";
export { summarizeIntake, type DailyIntake, type IntakeAverages, type IntakeSummary } from "./model/dailyIntake";
export { roundEstimate, type EnergyHistory } from "./model/energyHistory";
export type { DatedExpenditure } from "./model/estimateExpenditure";
export { useDailyIntake, useEnergyHistory } from "./model/useEnergyHistory";
