import { strFromU8, unzipSync } from "fflate";

import { readZipDirectory } from "@/shared/lib/zip/readZipDirectory";

import { createTestAccount, openStores } from "../../../../../test/createTestAccount";
import { readStoredPhotos, saveTestPhotos } from "../../../../../test/progressPhotos";
import { createBackup } from "../createBackup";
import { backUpAccount, createJob, createZipFile } from "./backupFixtures";

const OPTIONS = { includePhotos: true };

let account;
beforeEach(async () => {
  account = createTestAccount({ weights: { "2026-12-31": 71 } });
  await saveTestPhotos(account, ["2027-01-05"]);
});

test("a photo is stored under its date and pose", async () => {
  const entries = unzipSync(await backUpAccount(account));
  expect(strFromU8(entries["photos/2027-01-05_front.jpg"])).toBe("front-2027-01-05");
});

test("a photo of the bytes 123456789 gets the standard CRC-32 check value", async () => {
  account.services.photoStore.getPhotoBytes = async () => Buffer.from("123456789");
  const entries = await readZipDirectory(createZipFile(await backUpAccount(account)));
  expect(entries.at(-1)).toMatchObject({ crc: 0xcbf43926, byteCount: 9, isCompressed: false });
});

test("a backup without photos has neither their files nor their records", async () => {
  const entries = unzipSync(await backUpAccount(account, { includePhotos: false }));
  expect(Object.keys(entries).filter(name => /photos/i.test(name) && entries[name].length > 0)).toEqual([]);
});

test("a backup of readable data is complete", async () => {
  expect(await createBackup(createJob(account), OPTIONS)).toMatchObject({ isComplete: true });
});

test("a missing photo file makes the backup incomplete", async () => {
  await account.services.photoStore.deletePhoto("user-1", readStoredPhotos(account.services)[0].localPath);
  expect(await createBackup(createJob(account), OPTIONS)).toMatchObject({ isComplete: false });
});

test("an unreadable partition makes the backup incomplete", async () => {
  const { services } = account;
  services.storageProvider.openStorage("account-user-1").set("weighIns/2026", "{");
  const job = createJob({ services, stores: openStores(services) });
  expect(await createBackup(job, OPTIONS)).toMatchObject({ isComplete: false });
});

test.each([1, 2, 3, 10, 25])(
  "a disk that is full after write %i fails the backup and leaves no file",
  async writeCount => {
    const { temporaryFiles } = account.services;
    temporaryFiles.remainingWriteCount = writeCount;
    await expect(createBackup(createJob(account), OPTIONS)).rejects.toThrow("ENOSPC");
    expect(temporaryFiles.files.size).toBe(0);
  },
);
