import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";

import { SYNCED_STORES } from "@/app/syncedStores";
import { createProgressPhotoStore } from "@/entities/progress-photo";
import { createRestartAnsweredStore } from "@/entities/weight";

import { createBackup } from "../createBackup";
import { previewBackup } from "../previewBackup";
import { restoreBackup } from "../restoreBackup";

/** The app's own list imports React Native. */
const persistedStores = {
  synced: SYNCED_STORES,
  backedUp: [createProgressPhotoStore, createRestartAnsweredStore],
};

export function createJob({ stores, services }, reportProgress = async () => undefined) {
  return { stores, services, persistedStores, reportProgress };
}

/** Returns the bytes of the archive. */
export async function backUpAccount(account, { includePhotos = true } = {}) {
  const { uri } = await createBackup(createJob(account), { includePhotos });
  return Buffer.from(account.services.temporaryFiles.files.get(uri), "latin1");
}

export function createZipFile(bytes) {
  const readBytes = async (offset, byteCount) => bytes.subarray(offset, offset + byteCount);
  return { byteCount: bytes.length, readBytes };
}

export function previewArchive(account, bytes) {
  return previewBackup(createJob(account), createZipFile(bytes));
}

export async function restoreArchive(account, bytes, goalSource = "phone", { replacesChangedItems = false } = {}) {
  await restoreBackup(createJob(account), await previewArchive(account, bytes), { goalSource, replacesChangedItems });
}

/** `editText` returns the entry's new text, or null to remove it. */
export function editEntry(bytes, entryName, editText) {
  const { [entryName]: entry = new Uint8Array(), ...otherEntries } = unzipSync(bytes);
  const text = editText(strFromU8(entry));
  return zipSync(text === null ? otherEntries : { ...otherEntries, [entryName]: strToU8(text) });
}
