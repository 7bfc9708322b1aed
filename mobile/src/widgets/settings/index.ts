export { SettingsScreen } from "./ui/SettingsScreen";
