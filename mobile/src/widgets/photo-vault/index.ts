export { CheckInScreen } from "./ui/CheckInScreen";
export { CompareScreen } from "./ui/CompareScreen";
export { PhotoScreen } from "./ui/PhotoScreen";
export { PhotoVaultScreen } from "./ui/PhotoVaultScreen";
export { RealignScreen } from "./ui/RealignScreen";
export { ShareScreen } from "./ui/ShareScreen";
export { TimelapseScreen } from "./ui/TimelapseScreen";
