export { filterAppleRedirect } from "./model/filterAppleRedirect";
export { ReauthenticationScreen } from "./ui/ReauthenticationScreen";
export { SignInScreen } from "./ui/SignInScreen";
export { SignOutRow } from "./ui/SignOutRow";
