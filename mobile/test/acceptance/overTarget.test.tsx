import { screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";

import { colorsByScheme } from "@/shared/ui/theme/colors";

import { getCalorieBar, startFoodApp, submitManualFood, submitQuickAdd } from "../foodActions";
import { openTab, pressControl } from "../renderApp";

const colors = colorsByScheme.light;

test.each([
  { tabName: "Food", figure: "2,100", fontSize: 48, status: "100 over target" },
  { tabName: "Today", figure: "100", fontSize: 36, status: "kcal over" },
])("acceptance 5: a 2,100 kcal meal at a target of 2,000 is red on $tabName", async ({ tabName, ...expected }) => {
  await startFoodApp("/food", { targets: { kcal: 2000 } });

  await pressControl("Manual entry");
  await submitManualFood({ Name: "Birthday dinner", "Serving size": "900", Calories: "2100" });
  await openTab(tabName);

  expect(screen.getAllByText(expected.figure)[0]).toHaveStyle({ fontSize: expected.fontSize, color: colors.error });
  expect(StyleSheet.flatten(getCalorieBar("2,100").children[0].props.style)).toMatchObject({
    width: "100%",
    backgroundColor: colors.error,
  });
  expect(screen.getByText(expected.status)).toBeOnTheScreen();
});

test("shown calories that equal the target are not red", async () => {
  await startFoodApp("/food", { targets: { kcal: 2000 } });

  await pressControl("Quick add");
  await submitQuickAdd("2000,4");

  expect(screen.getAllByText("2,000")[0]).toHaveStyle({ fontSize: 48, color: colors.text });
  expect(screen.getByText("0 kcal left")).toBeOnTheScreen();
});
