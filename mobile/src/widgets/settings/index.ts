export { SettingsScreen } from "./ui/SettingsScreen";
export { UnitsScreen } from "./ui/UnitsScreen";
