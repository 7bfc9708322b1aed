import { strToU8, zipSync } from "fflate";

import { ArchiveError } from "@/shared/lib/zip/ArchiveError";

import { createTestAccount } from "../../../../../test/createTestAccount";
import { saveTestPhotos } from "../../../../../test/progressPhotos";
import { previewBackup } from "../previewBackup";
import { backUpAccount, createJob, editEntry, previewArchive } from "./backupFixtures";

const WEIGH_IN_ENTRY_NAME = "stores/weighIns.jsonl";
const PHOTO_ENTRY_NAME = "photos/2027-01-05_front.jpg";

let archive;
beforeAll(async () => {
  const account = createTestAccount({ weights: { "2027-01-04": 71, "2027-01-05": 70 } });
  await saveTestPhotos(account, ["2027-01-05"]);
  archive = await backUpAccount(account);
});

function editManifest(pattern, replacement) {
  return editEntry(archive, "manifest.json", text => text.replace(pattern, replacement));
}

/** Changes the uncompressed size in the entry's central directory header. */
function setDeclaredSize(entryName, byteCount) {
  const bytes = Buffer.from(archive);
  bytes.writeUInt32LE(byteCount, bytes.lastIndexOf(entryName) - 22);
  return bytes;
}

test("the preview counts the missing, the kept and the changed items", async () => {
  const { storeCounts } = await previewArchive(createTestAccount({ weights: { "2027-01-05": 69 } }), archive);
  expect(storeCounts).toContainEqual({ storeName: "weighIns", missingCount: 1, keptCount: 1, changedCount: 1 });
});

test.each([
  ["an empty file", "foreign", () => new Uint8Array()],
  ["a CSV file", "foreign", () => strToU8("date,weight")],
  ["another app's archive", "foreign", () => zipSync({ "manifest.json": strToU8('{"name":"other"}') })],
  ["half of an archive", "damaged", () => archive.subarray(0, archive.length >> 1)],
  ["an archive without its last byte", "damaged", () => archive.subarray(0, -1)],
  ["a changed photo", "damaged", () => Buffer.from(archive.toString("latin1").replace("front-", "FRONT-"), "latin1")],
  ["a missing photo", "damaged", () => editEntry(archive, PHOTO_ENTRY_NAME, () => null)],
  ["a missing store", "damaged", () => editEntry(archive, WEIGH_IN_ENTRY_NAME, () => null)],
  ["an invalid item", "damaged", () => editEntry(archive, WEIGH_IN_ENTRY_NAME, text => text.replace(":70", ":-1"))],
  ["an entry that exceeds its declared size", "damaged", () => setDeclaredSize(WEIGH_IN_ENTRY_NAME, 1)],
  ["a newer archive version", "newer", () => editManifest('"archiveVersion":1', '"archiveVersion":2')],
  ["a newer store version", "newer", () => editManifest(/"weighIns":\d+/, '"weighIns":99')],
  ["an unknown store", "newer", () => editManifest('"weighIns"', '"workouts":1,"weighIns"')],
  ["an oversized store", "oversized", () => setDeclaredSize(WEIGH_IN_ENTRY_NAME, 200_000_001)],
  ["an oversized photo", "oversized", () => setDeclaredSize(PHOTO_ENTRY_NAME, 20_000_001)],
  ["an oversized line", "oversized", () => editEntry(archive, WEIGH_IN_ENTRY_NAME, () => " ".repeat(1_000_001))],
  ["a relative path that leaves the archive", "unsafePath", () => editEntry(archive, "photos/../../a.jpg", () => "a")],
  ["a Windows path that leaves the archive", "unsafePath", () => editEntry(archive, "..\\a.jpg", () => "a")],
  ["an absolute path", "unsafePath", () => editEntry(archive, "/a.jpg", () => "a")],
])("%s is rejected as %s without a write", async (_description, reason, createBytes) => {
  const account = createTestAccount();
  const set = jest.spyOn(account.services.storageProvider.openStorage("account-user-1"), "set");
  account.services.temporaryFiles.remainingWriteCount = 0;
  await expect(previewArchive(account, createBytes())).rejects.toMatchObject({ reason });
  expect(set).not.toHaveBeenCalled();
});

test("a file over 4 GB is rejected without a read", async () => {
  const file = { byteCount: 4_000_000_001, readBytes: jest.fn() };
  await expect(previewBackup(createJob(createTestAccount()), file)).rejects.toMatchObject({ reason: "oversized" });
  expect(file.readBytes).not.toHaveBeenCalled();
});

test("a restore over stored data of a newer version is rejected", async () => {
  const account = createTestAccount();
  account.services.storageProvider.openStorage("account-user-1").set("weighIns/2027", '{"version":99,"value":[]}');
  await expect(previewArchive(account, archive)).rejects.toMatchObject({ reason: "newerStoredData" });
});

test("a change to any one byte is either rejected or has no effect on the preview", async () => {
  const account = createTestAccount();
  const { manifest, storeCounts } = await previewArchive(account, archive);
  for (let index = 0; index < archive.length; index++) {
    const bytes = Buffer.from(archive);
    bytes[index] ^= 0x55;
    const result = await previewArchive(account, bytes).catch(error => error);
    if (!(result instanceof ArchiveError)) expect(result).toMatchObject({ manifest, storeCounts });
  }
});
