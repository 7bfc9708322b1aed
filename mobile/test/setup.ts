import { configure } from "@testing-library/react-native";

import { cameraMock } from "./cameraMock";

configure({ asyncUtilTimeout: 2000 });
beforeEach(cameraMock.reset);

// Without a layout, FlashList renders every row.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 130, height: 80 }),
}));
