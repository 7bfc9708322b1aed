import * as z from "zod";

import { createValueStore } from "../createValueStore";
import { decodeItem } from "../decodeItem";
import { createDisk, createNote, launchStores, NOTES_VERSION_2 } from "./storageFixtures";

const FORMAT = { itemSchema: z.number(), version: 3, migrations: { 2: item => item.count, 3: count => count * 10 } };

test.each([
  ["applies each later migration in order", 1, { count: 2 }, { status: "decoded", item: 20 }],
  ["skips the migrations that an item has had", 2, 2, { status: "decoded", item: 20 }],
  ["leaves a current item unchanged", 3, 2, { status: "decoded", item: 2 }],
  ["recognizes a newer version", 4, 2, { status: "newer" }],
  ["rejects an invalid item", 3, "two", { status: "unreadable" }],
  ["rejects an item whose migration throws", 1, null, { status: "unreadable" }],
  ["rejects a version without a migration", 0, 2, { status: "unreadable" }],
])("decodeItem %s", (_description, version, item, expected) => {
  expect(decodeItem(FORMAT, version, item)).toEqual(expected);
});

function createVersion1Disk() {
  const disk = createDisk();
  launchStores(disk).saveNotes(createNote("2026", "a"), createNote("2027", "b"));
  return disk;
}

test("a migrating read writes nothing", () => {
  const disk = createVersion1Disk();
  const set = jest.spyOn(disk, "set");
  launchStores(disk, NOTES_VERSION_2).listNotes();
  expect(set).not.toHaveBeenCalled();
});

test("each item is migrated once, whether or not its partition has been rewritten", () => {
  const disk = createVersion1Disk();
  launchStores(disk, NOTES_VERSION_2).saveNotes(createNote("2027", "c", "new"));
  const notes = launchStores(disk, NOTES_VERSION_2).listNotes();
  expect(notes.map(note => note.text)).toEqual(["note v2", "note v2", "new"]);
});

test("a value store migrates its value", () => {
  const { storage, countStore } = launchStores(createDisk());
  countStore.getState().setValue(2);
  const definition = { ...countStore.getState().definition, version: 2, migrations: { 2: count => count * 10 } };
  expect(createValueStore(storage, definition).getState().value).toBe(20);
});
