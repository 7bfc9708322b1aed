import * as z from "zod";

import { createMemoryStorageProvider } from "../../../../test/fakes/createMemoryStorageProvider";
import { createCollectionStore, listAllItems } from "../createCollectionStore";
import { createValueStore } from "../createValueStore";
import { createRecordStorage } from "../recordStorage";

const NOTES_VERSION_1 = {
  name: "notes",
  itemSchema: z.object({ year: z.string(), id: z.string(), text: z.string() }),
  getPartitionName: note => note.year,
  getItemKey: note => note.id,
};
export const NOTES_VERSION_2 = {
  ...NOTES_VERSION_1,
  version: 2,
  migrations: { 2: note => ({ ...note, text: `${note.text} v2` }) },
};

export function createNote(year, id, text = "note") {
  return { year, id, text };
}

/** Every write fails once `disk.remainingWriteCount` is 0, as after a kill or on a full disk. */
export function createDisk() {
  const memory = createMemoryStorageProvider().openStorage("test");
  const disk = { ...memory, remainingWriteCount: Infinity };
  for (const methodName of ["set", "remove"]) {
    disk[methodName] = (...parameters) => {
      if (disk.remainingWriteCount === 0) throw new Error("No space left on device");
      disk.remainingWriteCount -= 1;
      memory[methodName](...parameters);
    };
  }
  return disk;
}

/** Opens the stores as a launch of the app would. */
export function launchStores(disk, noteDefinition = NOTES_VERSION_1) {
  const reportError = jest.fn();
  const storage = createRecordStorage(disk, reportError);
  const noteStore = createCollectionStore(storage, noteDefinition);
  return {
    storage,
    reportError,
    noteStore,
    countStore: createValueStore(storage, { key: "count", schema: z.number(), defaultValue: 0 }),
    saveNotes: (...notes) => noteStore.getState().saveItems(notes),
    listNotes: () => listAllItems(noteStore.getState()),
    listFaults: storage.faultStore.getState().listFaults,
  };
}
