import { AppRegistry } from "react-native";
import { AndroidWidget } from "react-native-android-widget/lib/commonjs/AndroidWidget";

import appConfig from "../../../../app.config";
import { createMemoryStorageProvider } from "../../../../test/fakes/createMemoryStorageProvider";
// The extension selects the Android file under both Jest presets.
import { createHomeWidget } from "../home-widget/createHomeWidget.ts";

let mockStorageProvider;
jest.mock("react-native-mmkv", () => ({ createMMKV: ({ id }) => mockStorageProvider.openStorage(id) }));
jest.mock("react-native-android-widget/lib/commonjs/AndroidWidget", () => ({
  AndroidWidget: { drawWidgetById: jest.fn(), getWidgetInfo: jest.fn() },
}));

const [widgetConfig] = appConfig.plugins.find(([name]) => name === "react-native-android-widget")[1].widgets;
const WIDGET_INFO = { widgetName: widgetConfig.name, widgetId: 4, width: 170, height: 170 };
const TIMELINE = [
  {
    date: "2027-01-07",
    content: { title: "Thu 7 Jan", headline: "75.1", unit: "kg", trend: "Trend 75.3 kg", streak: "12-day streak" },
  },
  {
    date: "2027-01-08",
    content: { title: "Fri 8 Jan", headline: "Weigh in", unit: "", trend: "Trend 75.2 kg", streak: "12-day streak" },
  },
];
const registerHeadlessTask = jest.spyOn(AppRegistry, "registerHeadlessTask").mockImplementation(() => undefined);

const getDrawnTrees = () => AndroidWidget.drawWidgetById.mock.lastCall[0];
const listTexts = (node = getDrawnTrees().light) => node.props.text ?? node.children.flatMap(child => listTexts(child));

/** Starts the app without a root component, as a periodic update does. */
async function runHeadlessUpdate() {
  createHomeWidget();
  const runTask = registerHeadlessTask.mock.lastCall[1]();
  await runTask({ ...WIDGET_INFO, widgetAction: "WIDGET_UPDATE" });
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date("2027-01-07T23:50") });
  mockStorageProvider = createMemoryStorageProvider();
  AndroidWidget.drawWidgetById.mockClear();
  AndroidWidget.getWidgetInfo.mockImplementation(async name => (name === widgetConfig.name ? [WIDGET_INFO] : []));
  await createHomeWidget().setTimeline(TIMELINE);
});

test("draws today's weight, trend and streak", () => {
  expect(listTexts()).toEqual(["Thu 7 Jan", "75.1", "kg", "Trend 75.3 kg", "12-day streak"]);
});

test.each([
  [110, 110, ["Thu 7 Jan", "75.1", "kg", "Trend 75.3 kg"]],
  [170, 170, ["Thu 7 Jan", "75.1", "kg", "On pace"]],
  [340, 170, ["Thu 7 Jan · −0.5 kg a week", "75.1", "kg", "On pace"]],
])("at %i by %i dp, the status and forecast are drawn where they fit", async (width, height, expectedTexts) => {
  AndroidWidget.getWidgetInfo.mockResolvedValue([{ ...WIDGET_INFO, width, height }]);
  const content = { ...TIMELINE[0].content, status: "On pace", isOnPace: true, forecast: "−0.5 kg a week" };
  await createHomeWidget().setTimeline([{ date: "2027-01-07", content }]);
  expect(listTexts().slice(0, 4)).toEqual(expectedTexts);
});

test("draws a light and a dark variant", () => {
  const { light, dark } = getDrawnTrees();
  expect([light.props.backgroundColor, dark.props.backgroundColor]).toEqual(["#FFFFFF", "#111827"]);
});

test("links to the weigh-in pad", () => {
  expect(getDrawnTrees().light.props).toMatchObject({
    clickAction: "OPEN_URI",
    clickActionData: { uri: `${appConfig.scheme}://weigh-in` },
  });
});

test("labels the image for screen readers", () => {
  expect(getDrawnTrees().light.props.accessibilityLabel).toBe("Thu 7 Jan, 75.1 kg, Trend 75.3 kg, 12-day streak");
});

test("a headless update after midnight draws the next entry", async () => {
  jest.setSystemTime(new Date("2027-01-08T00:10"));
  await runHeadlessUpdate();
  expect(listTexts()).toEqual(["Fri 8 Jan", "Weigh in", "Trend 75.2 kg", "12-day streak"]);
});

test("clearing draws a sign-in prompt at once", async () => {
  await createHomeWidget().clearTimeline();
  expect(listTexts()).toEqual(["Steadyplate", "Sign in"]);
});

test("a headless update after clearing draws no weight", async () => {
  await createHomeWidget().clearTimeline();
  await runHeadlessUpdate();
  expect(listTexts()).toEqual(["Steadyplate", "Sign in"]);
});
