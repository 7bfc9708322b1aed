export { startTemporaryFileCleanup } from "./model/startTemporaryFileCleanup";
export { useCheckIn } from "./model/useCheckIn";
export { CheckInStep } from "./ui/CheckInStep";
export { RealignEditor } from "./ui/RealignEditor";
