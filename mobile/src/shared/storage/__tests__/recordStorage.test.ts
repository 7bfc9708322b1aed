import * as z from "zod";

import { createMemoryStorageProvider } from "../../../../test/fakes/createMemoryStorageProvider";
import { createRecordStorage } from "../recordStorage";

function createStorage() {
  const keyValueStorage = createMemoryStorageProvider().openStorage("test");
  const reportError = jest.fn();
  return { keyValueStorage, reportError, storage: createRecordStorage(keyValueStorage, reportError) };
}

test("a record is stored with its format version", () => {
  const { keyValueStorage, storage } = createStorage();
  storage.writeRecord("count", 3);
  expect(keyValueStorage.getString("count")).toBe('{"version":1,"value":3}');
});

describe.each([
  ["truncated JSON", '{"version":1,"val'],
  ["an invalid version", '{"version":0,"value":3}'],
  ["an invalid value", '{"version":1,"value":"three"}'],
])("a record with %s", (_description, storedText) => {
  test("survives a later write to its key", () => {
    const { keyValueStorage, storage } = createStorage();
    keyValueStorage.set("count", storedText);
    storage.readRecord("count", z.number());
    storage.writeRecord("count", 0);
    expect(keyValueStorage.getString("unreadable/count/0")).toBe(storedText);
  });

  test("is reported once", () => {
    const { keyValueStorage, reportError, storage } = createStorage();
    keyValueStorage.set("count", storedText);
    storage.readRecord("count", z.number());
    storage.readRecord("count", z.number());
    expect(reportError).toHaveBeenCalledTimes(1);
  });
});

test("a second unreadable value does not replace the first backup", () => {
  const { keyValueStorage, storage } = createStorage();
  for (const storedText of ["first", "second"]) {
    keyValueStorage.set("count", storedText);
    storage.readRecord("count", z.number());
  }
  expect(storage.listKeys("unreadable/").map(keyValueStorage.getString)).toEqual(["first", "second"]);
});

test("an invalid item does not hide the other items of its list", () => {
  const { storage } = createStorage();
  storage.writeRecord("counts", [1, "two", 3]);
  expect(storage.readList("counts", z.number())).toEqual([1, 3]);
});

test("a list with an invalid item is backed up whole", () => {
  const { keyValueStorage, storage } = createStorage();
  storage.writeRecord("counts", [1, "two", 3]);
  storage.readList("counts", z.number());
  expect(keyValueStorage.getString("unreadable/counts/0")).toContain('[1,"two",3]');
});
