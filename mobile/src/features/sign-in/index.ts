export { SignInScreen } from "./ui/SignInScreen";
