export { TabNavigator as default } from "@/app/navigation/TabNavigator";
