import { createDisk, createNote, launchStores, NOTES_VERSION_2 } from "./storageFixtures";

const KEY = "notes/2026";
const NOTES = ["a", "b", "c"].map(id => createNote("2026", id));

describe("an unreadable partition", () => {
  function createDamagedDisk(damageText = text => text.replace('"b"', '"b')) {
    const disk = createDisk();
    launchStores(disk).saveNotes(...NOTES);
    disk.set(KEY, damageText(disk.getString(KEY)));
    return disk;
  }

  test.each([
    ["its last byte", text => text.slice(0, -1), ["a", "b", "c"]],
    ["a byte of one item", text => text.replace('"b"', '"b'), ["a", "c"]],
    ["the end of its last item", text => text.slice(0, -10), ["a", "b"]],
  ])("that has lost %s keeps its intact items", (_description, damageText, expectedIds) => {
    const notes = launchStores(createDamagedDisk(damageText)).listNotes();
    expect(notes.map(note => note.id)).toEqual(expectedIds);
  });

  test("is still listed as a fault after a save and a restart", () => {
    const disk = createDamagedDisk();
    launchStores(disk).saveNotes(createNote("2026", "d"));
    expect(launchStores(disk).listFaults()).toEqual([{ key: KEY, status: "unreadable", isDismissed: false }]);
  });

  test("stays dismissed when a later launch reads it", () => {
    const disk = createDamagedDisk();
    const firstLaunch = launchStores(disk);
    firstLaunch.listNotes();
    firstLaunch.storage.faultStore.getState().dismissFaults(firstLaunch.listFaults());
    const secondLaunch = launchStores(disk);
    secondLaunch.listNotes();
    expect(secondLaunch.listFaults()).toMatchObject([{ isDismissed: true }]);
  });

  test("is a new fault when the same damage recurs after a repair", () => {
    const disk = createDamagedDisk(() => "");
    const firstLaunch = launchStores(disk);
    firstLaunch.saveNotes(...NOTES);
    firstLaunch.storage.faultStore.getState().setFaultStatus(KEY, "restored");
    disk.set(KEY, "");
    const secondLaunch = launchStores(disk);
    secondLaunch.listNotes();
    expect(secondLaunch.listFaults()).toMatchObject([{ status: "unreadable" }]);
  });

  test("is read and listed as a fault on a full disk", () => {
    const disk = createDamagedDisk();
    disk.remainingWriteCount = 0;
    const { listNotes, listFaults } = launchStores(disk);
    expect([listNotes().length, listFaults().length]).toEqual([2, 1]);
  });

  test("that was read on a full disk is copied before a later save", () => {
    const disk = createDamagedDisk();
    const damagedText = disk.getString(KEY);
    const { listNotes, saveNotes } = launchStores(disk);
    disk.remainingWriteCount = 0;
    listNotes();
    disk.remainingWriteCount = Infinity;
    saveNotes(createNote("2026", "d"));
    expect(disk.getString(`unreadable/${KEY}/0`)).toBe(damagedText);
  });
});

describe("a partition from a newer version", () => {
  let disk;
  beforeEach(() => {
    disk = createDisk();
    launchStores(disk, NOTES_VERSION_2).saveNotes(...NOTES);
  });

  test("is listed as a fault", () => {
    const { listNotes, listFaults } = launchStores(disk);
    listNotes();
    expect(listFaults()).toEqual([{ key: KEY, status: "newer", isDismissed: false }]);
  });

  test.each(["saveItems", "deleteItems"])("is unchanged by %s", methodName => {
    const expectedText = disk.getString(KEY);
    const noteState = launchStores(disk).noteStore.getState();
    noteState[methodName]([NOTES[0]]);
    expect(disk.getString(KEY)).toBe(expectedText);
  });

  test("does not hide what the older version saves", () => {
    launchStores(disk).saveNotes(createNote("2026", "d"));
    expect(launchStores(disk).listNotes()).toEqual([createNote("2026", "d")]);
  });

  test("is merged with the older version's saves after the update", () => {
    launchStores(disk).saveNotes(createNote("2026", "d"));
    const { listNotes, listFaults } = launchStores(disk, NOTES_VERSION_2);
    expect([listNotes(), listFaults()]).toEqual([[...NOTES, createNote("2026", "d", "note v2")], []]);
  });

  test("does not bring back a merged item that is deleted after the update", () => {
    launchStores(disk).saveNotes(createNote("2026", "d"));
    const { noteStore } = launchStores(disk, NOTES_VERSION_2);
    noteStore.getState().deleteItems([createNote("2026", "d")]);
    expect(launchStores(disk, NOTES_VERSION_2).listNotes()).toEqual(NOTES);
  });
});
