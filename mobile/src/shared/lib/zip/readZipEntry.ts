import { buf as calculateCrc } from "crc-32";
import { Inflate } from "fflate";

import { ArchiveError } from "./ArchiveError";
import { readDataOffset, readRange, type ZipEntry, type ZipFile } from "./readZipDirectory";

/** DEFLATE expands at most 1,032 times, so one chunk inflates to under 9 MB. */
const COMPRESSED_CHUNK_BYTE_COUNT = 8192;
const UNCOMPRESSED_CHUNK_BYTE_COUNT = 524_288;

export type ChunkHandler = (chunk: Uint8Array) => void | Promise<void>;

function createChunkInflater(): (chunk: Uint8Array, isLast: boolean) => Uint8Array {
  let output: Uint8Array = new Uint8Array();
  const stream = new Inflate(inflatedChunk => (output = inflatedChunk));
  return (chunk, isLast) => {
    try {
      stream.push(chunk, isLast);
    } catch {
      throw new ArchiveError("damaged", "An entry is not a valid DEFLATE stream");
    }
    return output;
  };
}

/** Streams an entry's contents to `handleChunk`. Rejects as soon as they exceed the entry's declared size. */
export async function readZipEntry(file: ZipFile, entry: ZipEntry, handleChunk: ChunkHandler): Promise<void> {
  const inflateChunk = entry.isCompressed ? createChunkInflater() : null;
  const chunkByteCount = entry.isCompressed ? COMPRESSED_CHUNK_BYTE_COUNT : UNCOMPRESSED_CHUNK_BYTE_COUNT;
  const startOffset = await readDataOffset(file, entry);
  const endOffset = startOffset + entry.compressedByteCount;
  let byteCount = 0;
  for (let offset = startOffset; offset < endOffset; offset += chunkByteCount) {
    const storedChunk = await readRange(file, offset, Math.min(chunkByteCount, endOffset - offset));
    const chunk = inflateChunk?.(storedChunk, offset + chunkByteCount >= endOffset) ?? storedChunk;
    byteCount += chunk.length;
    if (byteCount > entry.byteCount) throw new ArchiveError("damaged", `An entry exceeds its ${entry.byteCount} bytes`);
    await handleChunk(chunk);
  }
}

/** Reads like `readZipEntry`, and then rejects unless the contents match the entry's checksum. */
export async function verifyZipEntry(file: ZipFile, entry: ZipEntry, handleChunk: ChunkHandler): Promise<void> {
  let crc = 0;
  await readZipEntry(file, entry, chunk => {
    crc = calculateCrc(chunk, crc);
    return handleChunk(chunk);
  });
  if (crc >>> 0 !== entry.crc) throw new ArchiveError("damaged", "An entry does not match its checksum");
}
