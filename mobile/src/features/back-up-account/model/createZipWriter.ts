import { strToU8, Zip, ZipDeflate, ZipPassThrough } from "fflate";

import { assertWithinLimit } from "@/shared/lib/zip/ArchiveError";
import type { BinaryFileWriter } from "@/shared/services/files";

import { MAX_ARCHIVE_BYTE_COUNT } from "./backupFormat";

interface JsonLinesWriter {
  writeItems(items: readonly unknown[]): void;
  closeEntry(): void;
}

/** An entry must be closed before the next one is added, or fflate buffers the next one in memory. */
export interface ZipWriter {
  openJsonLinesEntry(entryName: string): JsonLinesWriter;
  addUncompressedEntry(entryName: string, bytes: Uint8Array): void;
  /** Returns the archive's size in bytes. */
  closeArchive(): number;
}

export function createZipWriter(file: BinaryFileWriter): ZipWriter {
  let byteCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    byteCount += chunk.length;
    assertWithinLimit("The archive", byteCount, MAX_ARCHIVE_BYTE_COUNT);
    file.appendBytes(chunk);
  });

  return {
    openJsonLinesEntry: entryName => {
      const entry = new ZipDeflate(entryName, { level: 1 });
      zip.add(entry);
      return {
        writeItems: items => entry.push(strToU8(items.map(item => `${JSON.stringify(item)}\n`).join(""))),
        closeEntry: () => entry.push(new Uint8Array(), true),
      };
    },
    addUncompressedEntry: (entryName, bytes) => {
      const entry = new ZipPassThrough(entryName);
      zip.add(entry);
      entry.push(bytes, true);
    },
    closeArchive: () => {
      zip.end();
      return byteCount;
    },
  };
}
