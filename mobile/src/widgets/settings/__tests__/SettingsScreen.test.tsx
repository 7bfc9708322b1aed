import { screen } from "@testing-library/react-native";

import { colorsByScheme } from "@/shared/ui/theme/colors";

import { createTestAccount } from "../../../../test/createTestAccount";
import { pressControl, renderApp } from "../../../../test/renderApp";
import { readWeights } from "../../../../test/weighInActions";

const WEIGHTS = { "2027-01-07": 70.2 };

async function openSettings() {
  const { services } = createTestAccount({ weights: WEIGHTS });
  return { services, app: await renderApp(services, "/settings") };
}

async function selectOption(rowName, optionName) {
  await pressControl(rowName);
  await pressControl(optionName, "radio");
}

describe("Units", () => {
  test("converts the weights on Today", async () => {
    await openSettings();

    await selectOption("Units, kg, cm, g, kcal", "Pounds");
    await pressControl("Back");
    await pressControl("Back");

    expect(screen.getByLabelText("Today: 154.8 lb")).toBeOnTheScreen();
  });

  test("stone applies to weights on Today, and differences stay in pounds", async () => {
    await openSettings();

    await selectOption(/^Units/, "Stone and pounds");
    await pressControl("Back");
    await pressControl("Back");

    expect(screen.getByLabelText("Today: 11 st 0.8 lb")).toBeOnTheScreen();
    expect(screen.getByLabelText("To goal: 11.5 lb")).toBeOnTheScreen();
  });

  test.each([
    ["Pounds", "lb, cm, g, kcal"],
    ["Feet and inches", "kg, ft, g, kcal"],
    ["Ounces", "kg, cm, oz, kcal"],
    ["Kilojoules", "kg, cm, g, kJ"],
  ])("%s changes only its own preference", async (optionName, expectedSummary) => {
    await openSettings();

    await selectOption(/^Units/, optionName);
    await pressControl("Back");

    expect(screen.getByText(expectedSummary)).toBeOnTheScreen();
  });

  test("leaves the stored readings unchanged", async () => {
    const { services } = await openSettings();

    await selectOption("Units, kg, cm, g, kcal", "Pounds");

    expect(readWeights(services)).toEqual(WEIGHTS);
  });
});

describe("Appearance", () => {
  test.each([
    ["Light", "light"],
    ["Dark", "dark"],
  ])("%s applies its colours", async (optionName, scheme) => {
    await openSettings();

    await selectOption("Appearance, System", optionName);

    expect(screen.getByRole("heading", { name: "Settings" })).toHaveStyle({ color: colorsByScheme[scheme].text });
  });

  test("persists across a restart", async () => {
    const { services, app } = await openSettings();
    await selectOption("Appearance, System", "Dark");

    app.unmount();
    await renderApp(services, "/settings");

    expect(screen.getByRole("button", { name: "Appearance, Dark" })).toBeOnTheScreen();
  });
});

describe("About", () => {
  test.each(["/about", "/privacy", "/terms"])("%s links the operator's name to their address", async url => {
    const { services } = createTestAccount();
    await renderApp(services, url);

    await pressControl("Test operator");

    expect(services.externalLinks.calls).toEqual([["openUrl", "mailto:operator@example.com"]]);
  });

  test.each([/not medical advice/, /disordered eating/, /No ads, no tracking/])("states %s", async expectedText => {
    await openSettings();

    await pressControl("About");

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    [/^USDA/, "https://fdc.nal.usda.gov"],
    [/^Open Food Facts/, "https://world.openfoodfacts.org"],
  ])("links the credit %s to %s", async (creditName, expectedUrl) => {
    const { services } = await openSettings();
    await pressControl("About");

    await pressControl(creditName);

    expect(services.externalLinks.calls).toEqual([["openUrl", expectedUrl]]);
  });

  test.each([
    [/^Privacy/, "/privacy"],
    [/^Terms/, "/terms"],
  ])("links %s to %s", async (rowName, expectedPath) => {
    const { app } = await openSettings();
    await pressControl("About");

    await pressControl(rowName);

    expect(app.getPathname()).toBe(expectedPath);
  });
});
