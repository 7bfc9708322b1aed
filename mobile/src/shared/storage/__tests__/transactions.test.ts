import { createDisk, createNote, launchStores } from "./storageFixtures";

const OLD_NOTE = createNote("2026", "a");
const MOVED_NOTE = createNote("2027", "a");
const STATE_BEFORE = { notes: [OLD_NOTE], count: 0 };
const STATE_AFTER = { notes: [MOVED_NOTE], count: 1 };

let disk;
let stores;
beforeEach(() => {
  disk = createDisk();
  stores = launchStores(disk);
  stores.saveNotes(OLD_NOTE);
  stores.listNotes();
});

function readState({ listNotes, countStore }) {
  return { notes: listNotes(), count: countStore.getState().value };
}

function moveNoteAndCount() {
  return stores.storage.runTransaction(() => {
    stores.noteStore.getState().changeItems({ savedItems: [MOVED_NOTE], deletedItems: [OLD_NOTE] });
    stores.countStore.getState().setValue(1);
    return readState(stores);
  });
}

test("a read inside a transaction sees its writes", () => {
  expect(moveNoteAndCount()).toEqual(STATE_AFTER);
});

test("a transaction whose first write fails changes nothing", () => {
  disk.remainingWriteCount = 0;
  expect(moveNoteAndCount).toThrow("No space");
  expect([readState(stores), readState(launchStores(disk))]).toEqual([STATE_BEFORE, STATE_BEFORE]);
});

test.each([1, 2, 3, 4])("a transaction that is interrupted after write %i is stored whole", writeCount => {
  disk.remainingWriteCount = writeCount;
  moveNoteAndCount();
  expect([readState(stores), readState(launchStores(disk))]).toEqual([STATE_AFTER, STATE_AFTER]);
});

test("an interrupted transaction does not undo a later write by another instance", () => {
  disk.remainingWriteCount = 1;
  moveNoteAndCount();
  disk.remainingWriteCount = Infinity;
  launchStores(disk).countStore.getState().setValue(2);
  stores.saveNotes(MOVED_NOTE);
  expect(readState(launchStores(disk))).toEqual({ notes: [MOVED_NOTE], count: 2 });
});

test("a subscriber sees every write of the transaction", () => {
  const seenStates = [];
  stores.noteStore.subscribe(() => seenStates.push(readState(launchStores(disk))));
  moveNoteAndCount();
  expect(seenStates).toEqual([STATE_AFTER]);
});

test("a subscriber is not called for a failed transaction", () => {
  const listener = jest.fn();
  stores.noteStore.subscribe(listener);
  disk.remainingWriteCount = 0;
  expect(moveNoteAndCount).toThrow();
  expect(listener).not.toHaveBeenCalled();
});

test("a subscriber's error is reported and does not fail the save", () => {
  const error = new Error("Subscriber failed");
  stores.noteStore.subscribe(() => {
    throw error;
  });
  moveNoteAndCount();
  expect(stores.reportError).toHaveBeenCalledWith(error);
});

test("a failed nested transaction is undone without the outer one", () => {
  const { runTransaction } = stores.storage;
  runTransaction(() => {
    stores.countStore.getState().setValue(5);
    const failAfterWrites = () => {
      moveNoteAndCount();
      throw new Error("Nested failure");
    };
    expect(() => runTransaction(failAfterWrites)).toThrow("Nested failure");
  });
  expect(readState(launchStores(disk))).toEqual({ notes: [OLD_NOTE], count: 5 });
});
