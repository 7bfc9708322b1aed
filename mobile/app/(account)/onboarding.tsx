export { OnboardingScreen as default } from "@/widgets/onboarding";
