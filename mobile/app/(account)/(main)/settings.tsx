export { SettingsScreen as default } from "@/widgets/settings";
