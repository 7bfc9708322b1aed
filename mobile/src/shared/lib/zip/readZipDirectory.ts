import { strFromU8 } from "fflate";

import type { PickedDocument } from "@/shared/services/documentPicker";

import { ArchiveError, assertWithinLimit } from "./ArchiveError";

// The record layouts are those of PKWARE's APPNOTE.TXT, sections 4.3.7, 4.3.12 and 4.3.16.
const LOCAL_HEADER_BYTE_COUNT = 30;
const DIRECTORY_HEADER_SIGNATURE = 0x02014b50;
const DIRECTORY_HEADER_BYTE_COUNT = 46;
const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_BYTE_COUNT = 22;
const MAX_COMMENT_BYTE_COUNT = 65_535;
const MAX_DIRECTORY_BYTE_COUNT = 8_000_000;

export type ZipFile = Pick<PickedDocument, "byteCount" | "readBytes">;

export interface ZipEntry {
  name: string;
  isCompressed: boolean;
  crc: number;
  compressedByteCount: number;
  byteCount: number;
  headerOffset: number;
}

export async function readRange(file: ZipFile, offset: number, byteCount: number): Promise<Uint8Array> {
  if (offset + byteCount > file.byteCount) throw new ArchiveError("damaged", `Offset ${offset} is past the file's end`);
  return file.readBytes(offset, byteCount);
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

async function readDirectoryBytes(file: ZipFile): Promise<Uint8Array> {
  const tailByteCount = Math.min(file.byteCount, END_RECORD_BYTE_COUNT + MAX_COMMENT_BYTE_COUNT);
  const tail = createView(await readRange(file, file.byteCount - tailByteCount, tailByteCount));
  for (let offset = tailByteCount - END_RECORD_BYTE_COUNT; offset >= 0; offset--) {
    if (tail.getUint32(offset, true) !== END_RECORD_SIGNATURE) continue;
    const directoryByteCount = tail.getUint32(offset + 12, true);
    assertWithinLimit("The central directory", directoryByteCount, MAX_DIRECTORY_BYTE_COUNT);
    return readRange(file, tail.getUint32(offset + 16, true), directoryByteCount);
  }
  throw new ArchiveError("damaged", "The file has no end of central directory record");
}

/**
 * Lists the entries from the central directory. fflate's streaming Unzip cannot replace this: it finds an entry's end
 * by scanning for a signature, which the bytes of a photo can contain.
 */
export async function readZipDirectory(file: ZipFile): Promise<ZipEntry[]> {
  const signature = strFromU8(await file.readBytes(0, 2), true);
  if (signature !== "PK") throw new ArchiveError("foreign", "The file has no ZIP signature");

  const bytes = await readDirectoryBytes(file);
  const entries: ZipEntry[] = [];
  for (let offset = 0; offset < bytes.length;) {
    const header = createView(bytes.subarray(offset));
    if (header.byteLength < DIRECTORY_HEADER_BYTE_COUNT || header.getUint32(0, true) !== DIRECTORY_HEADER_SIGNATURE) {
      throw new ArchiveError("damaged", `The central directory has no header at offset ${offset}`);
    }
    const nameEndOffset = offset + DIRECTORY_HEADER_BYTE_COUNT + header.getUint16(28, true);
    entries.push({
      name: new TextDecoder().decode(bytes.subarray(offset + DIRECTORY_HEADER_BYTE_COUNT, nameEndOffset)),
      isCompressed: header.getUint16(10, true) !== 0,
      crc: header.getUint32(16, true),
      compressedByteCount: header.getUint32(20, true),
      byteCount: header.getUint32(24, true),
      headerOffset: header.getUint32(42, true),
    });
    const extraAndCommentByteCount = header.getUint16(30, true) + header.getUint16(32, true);
    offset = nameEndOffset + extraAndCommentByteCount;
  }
  return entries;
}

/** Returns the offset of the entry's first data byte. */
export async function readDataOffset(file: ZipFile, { headerOffset }: ZipEntry): Promise<number> {
  const header = createView(await readRange(file, headerOffset, LOCAL_HEADER_BYTE_COUNT));
  const nameAndExtraByteCount = header.getUint16(26, true) + header.getUint16(28, true);
  return headerOffset + LOCAL_HEADER_BYTE_COUNT + nameAndExtraByteCount;
}
