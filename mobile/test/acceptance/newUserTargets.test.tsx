import { screen } from "@testing-library/react-native";

import { answerGoalSteps, answerProfileSteps } from "../answerOnboarding";
import { createTestServices } from "../createTestServices";
import { renderApp } from "../renderApp";

test("acceptance 1: onboarding shows the targets with their breakdown", async () => {
  await renderApp(createTestServices());
  await answerProfileSteps();
  await answerGoalSteps();

  expect(screen.getByText("1,403")).toBeOnTheScreen();
  for (const breakdownText of ["1,420", "1,420 × 1.375", "1,953", "−550", "112 g", "39 g", "151 g"]) {
    expect(screen.getByText(breakdownText)).toBeOnTheScreen();
  }
});
