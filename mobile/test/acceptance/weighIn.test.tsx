import { screen } from "@testing-library/react-native";

import { createTestAccount } from "../createTestAccount";
import { pressControl, renderApp } from "../renderApp";
import { saveWeight } from "../weighInActions";

test("acceptance 2: 70, 71 and 69 on three days give a trend of 70.0", async () => {
  await renderApp(createTestAccount().services);

  for (const [date, text] of Object.entries({ "2027-01-05": "70", "2027-01-06": "71", "2027-01-07": "69" })) {
    await pressControl("Weigh in");
    await saveWeight(text, date);
  }

  expect(screen.getByRole("button", { name: /^7-day trend/ })).toHaveTextContent(/70\.0kg/);
});

test("acceptance 3: Weigh in opens the paywall for a free user with a weigh-in this week", async () => {
  const app = await renderApp(createTestAccount({ isSubscriber: false, weights: { "2027-01-04": 70 } }).services);

  await pressControl("Weigh in");

  expect(app.getPathname()).toBe("/paywall");
  expect(screen.getByText("The free plan has one check-in a week.")).toBeOnTheScreen();
});
