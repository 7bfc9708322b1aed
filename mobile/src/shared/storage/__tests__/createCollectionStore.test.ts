import * as z from "zod";

import { createMemoryStorageProvider } from "../../../../test/fakes/createMemoryStorageProvider";
import { createCollectionStore, listAllItems } from "../createCollectionStore";
import { createRecordStorage } from "../recordStorage";

const definition = {
  name: "notes",
  itemSchema: z.object({ year: z.string(), id: z.string(), text: z.string() }),
  getPartitionName: note => note.year,
  getItemKey: note => note.id,
};
const oldNote = { year: "2026", id: "a", text: "old" };
const newNote = { year: "2027", id: "b", text: "new" };

let keyValueStorage;
beforeEach(() => {
  keyValueStorage = createMemoryStorageProvider().openStorage("test");
});

function openCollection() {
  return createCollectionStore(createRecordStorage(keyValueStorage, jest.fn()), definition).getState();
}

test("saved items are read back in order after a restart", () => {
  openCollection().saveItems([newNote, oldNote]);
  expect(listAllItems(openCollection())).toEqual([oldNote, newNote]);
});

test("an item replaces the stored item with the same key", () => {
  openCollection().saveItems([oldNote]);
  openCollection().saveItems([{ ...oldNote, text: "edited" }]);
  expect(listAllItems(openCollection())).toEqual([{ ...oldNote, text: "edited" }]);
});

test("deleting the last item removes its partition", () => {
  const collection = openCollection();
  collection.saveItems([oldNote, newNote]);
  collection.listPartitionNames();
  collection.deleteItems([oldNote]);
  expect(collection.listPartitionNames()).toEqual(["2027"]);
});

test("a save reads only the item's partition", () => {
  openCollection().saveItems([oldNote, newNote]);
  const collection = openCollection();
  const getString = jest.spyOn(keyValueStorage, "getString");
  collection.saveItems([{ ...newNote, id: "c" }]);
  expect(getString.mock.calls).toEqual([["notes/2027"]]);
});

test("a save with an invalid item writes nothing", () => {
  expect(() => openCollection().saveItems([oldNote, { ...newNote, text: 1 }])).toThrow();
  expect(keyValueStorage.getAllKeys()).toEqual([]);
});

test("a failed write leaves the partition unchanged", () => {
  const collection = openCollection();
  collection.saveItems([oldNote]);
  jest.spyOn(keyValueStorage, "set").mockImplementation(() => {
    throw new Error("No space left on device");
  });
  expect(() => collection.saveItems([{ ...oldNote, text: "edited" }])).toThrow();
  expect(collection.getPartition("2026")).toEqual([oldNote]);
});
