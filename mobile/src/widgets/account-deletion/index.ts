export { AccountDeletionScreen } from "./ui/AccountDeletionScreen";
