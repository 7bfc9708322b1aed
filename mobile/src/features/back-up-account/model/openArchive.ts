import { parseJson } from "@/shared/lib/parseJson";
import { ArchiveError, assertWithinLimit } from "@/shared/lib/zip/ArchiveError";
import type { ZipFile } from "@/shared/lib/zip/readZipDirectory";
import { type ChunkHandler, readZipEntry, verifyZipEntry } from "@/shared/lib/zip/readZipEntry";
import { decodeItem } from "@/shared/storage";

import { getStoreEntryName, type Manifest, MAX_LINE_LENGTH } from "./backupFormat";
import { type BackupJob, type BackupStore, listBackupStores } from "./backupJob";
import { readArchiveIndex } from "./readArchiveIndex";

/** One pass over a backup file. Its reads report the job's progress, and reject with an ArchiveError for bad contents. */
export interface Archive {
  manifest: Manifest;
  readEntry(entryName: string, handleChunk?: ChunkHandler): Promise<void>;
  /** Passes the store's items, migrated to the current version, to `handleBatch` in small batches. */
  readItems(store: BackupStore, handleBatch: (items: unknown[]) => void | Promise<void>): Promise<void>;
}

function decodeLine({ name, format }: BackupStore, version: number, line: string): unknown {
  const result = decodeItem(format, version, parseJson(line));
  if (result.status !== "decoded") throw new ArchiveError("damaged", `Store "${name}" has an invalid item`);
  return result.item;
}

/** Checksums take most of the time, so a pass over a file that has been verified can skip them. */
export async function openArchive(
  job: BackupJob,
  file: ZipFile,
  { isVerified }: { isVerified: boolean },
): Promise<Archive> {
  const { manifest, entriesByName, totalByteCount } = await readArchiveIndex(file, listBackupStores(job));
  const streamEntry = isVerified ? readZipEntry : verifyZipEntry;
  let readByteCount = 0;

  async function readEntry(entryName: string, handleChunk?: ChunkHandler): Promise<void> {
    const entry = entriesByName.get(entryName);
    if (entry === undefined) throw new ArchiveError("damaged", `Entry "${entryName}" is missing`);
    await streamEntry(file, entry, async chunk => {
      await handleChunk?.(chunk);
      readByteCount += chunk.length;
      await job.reportProgress(readByteCount / totalByteCount);
    });
  }

  return {
    manifest,
    readEntry,
    readItems: async (store, handleBatch) => {
      const version = manifest.storeVersions[store.name];
      // The backup is older than the store.
      if (version === undefined) return;
      const decoder = new TextDecoder();
      let partialLine = "";
      await readEntry(getStoreEntryName(store.name), async chunk => {
        const lines = (partialLine + decoder.decode(chunk, { stream: true })).split("\n");
        partialLine = lines.pop() ?? "";
        assertWithinLimit("A line", partialLine.length, MAX_LINE_LENGTH);
        await handleBatch(lines.map(line => decodeLine(store, version, line)));
      });
      if (partialLine !== "") throw new ArchiveError("damaged", `Store "${store.name}" ends inside a line`);
    },
  };
}
