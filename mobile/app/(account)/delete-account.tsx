export { AccountDeletionScreen as default } from "@/widgets/account-deletion";
