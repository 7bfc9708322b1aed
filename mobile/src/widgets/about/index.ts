export { AboutScreen } from "./ui/AboutScreen";
export { LegalScreen } from "./ui/LegalScreen";
