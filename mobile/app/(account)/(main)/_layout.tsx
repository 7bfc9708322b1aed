export { MainNavigator as default } from "@/app/navigation/MainNavigator";

// A screen opened by a deep link gets the tabs below it.
export const unstable_settings = { anchor: "(tabs)" };
