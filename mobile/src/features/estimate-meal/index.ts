export { startLostScanReporting } from "./model/lostScans";
export type { MealInput } from "./model/mealInput";
export { type InitialScan, useMealScan } from "./model/useMealScan";
export { useScanDraftPrompt } from "./model/useScanDraftPrompt";
export { useScanDraftStorage } from "./model/useScanDraftStorage";
export { MealImage } from "./ui/MealImage";
export { MealScanSteps } from "./ui/MealScanSteps";
export { ScanDraftGate } from "./ui/ScanDraftGate";
