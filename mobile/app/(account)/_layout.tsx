export { AccountNavigator as default } from "@/app/navigation/AccountNavigator";
