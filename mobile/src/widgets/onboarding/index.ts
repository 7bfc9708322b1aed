export { OnboardingScreen } from "./ui/OnboardingScreen";
