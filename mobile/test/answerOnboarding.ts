import { pressControl, typeText } from "./renderApp";

/** Answers female, 30, 165 cm and lightly active, and stops at the goal step. */
export async function answerProfileSteps() {
  await pressControl("I understand");
  await pressControl("Kilograms", "radio");
  await pressControl("Continue");
  await pressControl("Female", "radio");
  await typeText("Age", "30");
  await typeText("Height", "165");
  await pressControl("Continue");
  await pressControl("Lightly active", "radio");
  await pressControl("Continue");
}

/** Answers 70 kg to 65 kg at 0.5 kg a week, and stops at the targets step. */
export async function answerGoalSteps() {
  await typeText("Current weight", "70");
  await typeText("Goal weight", "65");
  await pressControl("Continue");
  await pressControl("0.5 kg a week", "radio");
  await pressControl("Continue");
}
