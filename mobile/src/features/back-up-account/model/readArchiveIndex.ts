import { strFromU8 } from "fflate";

import { sumBy } from "@/shared/lib/numbers";
import { parseJson } from "@/shared/lib/parseJson";
import { ArchiveError, assertWithinLimit } from "@/shared/lib/zip/ArchiveError";
import { readZipDirectory, type ZipEntry, type ZipFile } from "@/shared/lib/zip/readZipDirectory";
import { verifyZipEntry } from "@/shared/lib/zip/readZipEntry";
import { getVersion } from "@/shared/storage";

import {
  ARCHIVE_VERSION,
  type Manifest,
  MANIFEST_ENTRY_NAME,
  manifestHeaderSchema,
  manifestSchema,
  MAX_ARCHIVE_BYTE_COUNT,
  MAX_LINE_LENGTH,
  MAX_PHOTO_BYTE_COUNT,
  MAX_STORE_BYTE_COUNT,
} from "./backupFormat";
import type { BackupStore } from "./backupJob";

/** Matches an absolute path, a drive letter or a ".." segment. */
const UNSAFE_PATH_PATTERN = /^[/\\]|^[a-z]:|(^|[/\\])\.\.([/\\]|$)/i;

interface ArchiveIndex {
  manifest: Manifest;
  entriesByName: Map<string, ZipEntry>;
  /** The size of all entries after decompression. */
  totalByteCount: number;
}

async function readManifest(file: ZipFile, entry: ZipEntry | undefined): Promise<Manifest> {
  let text = "";
  if (entry !== undefined && entry.byteCount <= MAX_LINE_LENGTH) {
    await verifyZipEntry(file, entry, chunk => void (text += strFromU8(chunk)));
  }
  const json = parseJson(text);
  const header = manifestHeaderSchema.safeParse(json).data;
  if (header === undefined) throw new ArchiveError("foreign", "The archive has no Steadyplate manifest");
  if (header.archiveVersion > ARCHIVE_VERSION) {
    throw new ArchiveError("newer", `archiveVersion ${header.archiveVersion} is above ${ARCHIVE_VERSION}`);
  }
  const manifest = manifestSchema.safeParse(json).data;
  if (manifest === undefined) throw new ArchiveError("damaged", "The manifest does not match its schema");
  return manifest;
}

function validateStoreVersions({ storeVersions }: Manifest, stores: BackupStore[]): void {
  for (const [name, version] of Object.entries(storeVersions)) {
    const store = stores.find(candidate => candidate.name === name);
    if (store === undefined || version > getVersion(store.format)) {
      throw new ArchiveError("newer", `Version ${version} of store "${name}" is unknown`);
    }
  }
}

function validateEntry({ name, byteCount }: ZipEntry): void {
  if (UNSAFE_PATH_PATTERN.test(name)) throw new ArchiveError("unsafePath", "An entry's path leaves the archive");
  assertWithinLimit("An entry", byteCount, name.endsWith(".jpg") ? MAX_PHOTO_BYTE_COUNT : MAX_STORE_BYTE_COUNT);
}

/** Reads only the central directory and the manifest, so that most bad files are rejected at once. */
export async function readArchiveIndex(file: ZipFile, stores: BackupStore[]): Promise<ArchiveIndex> {
  assertWithinLimit("The archive", file.byteCount, MAX_ARCHIVE_BYTE_COUNT);
  const entries = await readZipDirectory(file);
  const entriesByName = new Map(entries.map(entry => [entry.name, entry]));
  const manifest = await readManifest(file, entriesByName.get(MANIFEST_ENTRY_NAME));
  validateStoreVersions(manifest, stores);
  entries.forEach(validateEntry);
  const totalByteCount = sumBy(entries, entry => entry.byteCount);
  assertWithinLimit("The decompressed archive", totalByteCount, MAX_ARCHIVE_BYTE_COUNT + MAX_STORE_BYTE_COUNT);
  return { manifest, entriesByName, totalByteCount };
}
