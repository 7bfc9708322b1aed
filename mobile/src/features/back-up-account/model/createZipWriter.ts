import { buf as calculateCrc } from "crc-32";
import { strToU8, Zip, ZipDeflate, type ZipInputFile } from "fflate";

import { assertWithinLimit } from "@/shared/lib/zip/ArchiveError";
import type { BinaryFileWriter } from "@/shared/services/files";

import { MAX_ARCHIVE_BYTE_COUNT } from "./backupFormat";

const NO_COMPRESSION = 0;

interface JsonLinesWriter {
  writeItems(items: readonly unknown[]): void;
  closeEntry(): void;
}

/** An entry must be closed before the next one is added, or fflate buffers the next one in memory. */
export interface ZipWriter {
  openJsonLinesEntry(entryName: string): JsonLinesWriter;
  addUncompressedEntry(entryName: string, bytes: Uint8Array<ArrayBuffer>): void;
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
      // Replaces fflate's ZipPassThrough, whose CRC-32 is several times slower on Hermes.
      const entry: ZipInputFile = {
        filename: entryName,
        size: bytes.length,
        crc: calculateCrc(bytes),
        compression: NO_COMPRESSION,
      };
      zip.add(entry);
      entry.ondata?.(null, bytes, true);
    },
    closeArchive: () => {
      zip.end();
      return byteCount;
    },
  };
}
