export { TargetsScreen } from "./ui/TargetsScreen";
export { TargetsWorking } from "./ui/TargetsWorking";
