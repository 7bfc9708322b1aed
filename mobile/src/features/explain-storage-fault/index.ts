export { useStorageFaultPrompt } from "./model/useStorageFaultPrompt";
export { UnreadableGoalGate, UpdateGate } from "./ui/OnboardingGates";
