export { filterAppleRedirect as redirectSystemPath } from "@/features/sign-in";
