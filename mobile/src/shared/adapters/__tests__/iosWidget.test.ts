import { runInNewContext } from "node:vm";

import * as swiftUi from "@expo/ui/swift-ui";
import * as modifiers from "@expo/ui/swift-ui/modifiers";
import { createWidget } from "expo-widgets";
import * as jsxRuntime from "expo-widgets/bundle/jsx-runtime-stub";

import appConfig from "../../../../app.config";
import { setTimeZone } from "../../../../test/setTimeZone";
import { createHomeWidget } from "../home-widget/createHomeWidget.ios";

const mockWidget = { updateSnapshot: jest.fn(), updateTimeline: jest.fn() };
jest.mock("expo-widgets", () => ({ createWidget: jest.fn(() => mockWidget) }));

const [widgetConfig] = appConfig.plugins.find(([name]) => name === "expo-widgets")[1].widgets;
const FAMILIES = widgetConfig.ios.supportedFamilies;
const CONTENT = { title: "Thu 7 Jan", headline: "75.1", unit: "kg", trend: "Trend 75.3 kg", streak: "12-day streak" };

async function storeProps(content) {
  await createHomeWidget().setTimeline([{ date: "2027-01-07", content }]);
  return mockWidget.updateTimeline.mock.lastCall[0][0].props;
}

function flattenNode(node) {
  return node?.props ? [node, ...[node.props.children].flat().flatMap(flattenNode)] : [];
}

/** Evaluates the compiled layout with only the globals that the widget extension defines. */
function renderNodes(props, widgetFamily) {
  const views = Object.fromEntries(Object.keys(swiftUi).map(name => [name, name]));
  const renderLayout = runInNewContext(`(${createWidget.mock.lastCall[1]})`, { ...views, ...modifiers, ...jsxRuntime });
  return flattenNode(renderLayout(props, { widgetFamily, colorScheme: "dark" }));
}

const listTexts = nodes => nodes.filter(node => node.type === "Text").map(node => node.props.children);
const isPrivate = node =>
  node.props.modifiers?.some(({ $type, sensitive }) => $type === "privacySensitive" && sensitive);

test("registers a compiled layout under the name in the app config", () => {
  createHomeWidget();
  expect(createWidget).toHaveBeenLastCalledWith(widgetConfig.name, expect.any(String));
});

test("starts each entry at local midnight across a clock change", async () => {
  setTimeZone("America/New_York");
  await createHomeWidget().setTimeline(["2027-03-14", "2027-03-15"].map(date => ({ date, content: CONTENT })));
  const startTimes = mockWidget.updateTimeline.mock.lastCall[0].map(entry => entry.date.toISOString());
  expect(startTimes).toEqual(["2027-03-14T05:00:00.000Z", "2027-03-15T04:00:00.000Z"]);
});

test.each(["systemSmall", "systemMedium", "accessoryRectangular"])(
  "%s shows weight, trend and streak",
  async family => {
    const text = listTexts(renderNodes(await storeProps(CONTENT), family)).join(" ");
    expect(text).toContain("75.1 kg Trend 75.3 kg 12-day streak");
  },
);

test.each([
  ["systemSmall", ["On pace"]],
  ["systemMedium", ["On pace", "−0.5 kg a week"]],
])("%s also shows %j", async (family, expectedTexts) => {
  const props = await storeProps({ ...CONTENT, status: "On pace", isOnPace: true, forecast: "−0.5 kg a week" });
  expect(listTexts(renderNodes(props, family))).toEqual(expect.arrayContaining(expectedTexts));
});

describe.each(FAMILIES)("%s", family => {
  test("marks every weight as privacy-sensitive", async () => {
    const nodes = renderNodes(await storeProps(CONTENT), family);
    expect(listTexts(nodes.filter(isPrivate)).join()).toContain("75.1");
    expect(listTexts(nodes.filter(node => !isPrivate(node))).join()).not.toContain("75");
  });

  test("links to the weigh-in pad", async () => {
    const [root] = renderNodes(await storeProps(CONTENT), family);
    expect(root.props.modifiers).toContainEqual(modifiers.widgetURL("steadyplate://weigh-in"));
  });

  test("shows only a sign-in prompt after the timeline is cleared", async () => {
    await createHomeWidget().clearTimeline();
    const texts = listTexts(renderNodes(mockWidget.updateSnapshot.mock.lastCall[0], family));
    expect(texts.filter(text => text !== "Steadyplate")).toEqual(["Sign in"]);
  });

  test("renders a placeholder without props", () => {
    createHomeWidget();
    expect(renderNodes({}, family).map(node => node.type)).toEqual(["Image"]);
  });
});
