export { RootNavigator as default } from "@/app/navigation/RootNavigator";
