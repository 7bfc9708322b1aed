import { createMMKV } from "react-native-mmkv";

import { createMmkvStorageProvider } from "../createMmkvStorageProvider";

// Under Jest, createMMKV returns the library's own in-memory instance.
jest.mock("react-native-mmkv", () => ({ createMMKV: jest.fn(jest.requireActual("react-native-mmkv").createMMKV) }));

it("returns the same values for the same id", () => {
  const { openStorage } = createMmkvStorageProvider();
  openStorage("account-1").set("key", "value");
  expect(openStorage("account-1").getString("key")).toBe("value");
});

it("isolates the values of different ids", () => {
  const { openStorage } = createMmkvStorageProvider();
  openStorage("account-1").set("key", "value");
  expect(openStorage("account-2").getAllKeys()).toEqual([]);
});

it("asks MMKV to recover a corrupt file instead of discarding it", () => {
  createMmkvStorageProvider().openStorage("device");
  expect(createMMKV).toHaveBeenLastCalledWith({ id: "device", recoveryStrategy: "recover-on-error" });
});
