import { t } from "@/shared/i18n";
import { sumBy } from "@/shared/lib/numbers";
import { ArchiveError } from "@/shared/lib/zip/ArchiveError";
import { readZipDirectory, type ZipEntry, type ZipFile } from "@/shared/lib/zip/readZipDirectory";
import { verifyZipEntry } from "@/shared/lib/zip/readZipEntry";

import { CsvImportError, NotTableError } from "./CsvImportError";
import { type ReportProgress, runStepsAsync, scaleSteps } from "./steps";
import { assertNotEmpty, MAX_IMPORT_BYTE_COUNT, MAX_IMPORT_ROW_COUNT, readTables } from "./table/readTables";
import type { Table } from "./table/table";

/** A text file, alone or inside an archive. */
interface TextSource {
  fileName: string;
  byteCount: number;
  readChunks(handleChunk: (chunk: Uint8Array) => Promise<void>): Promise<void>;
}

const CHUNK_BYTE_COUNT = 65_536;

function createFileSource(file: ZipFile): TextSource {
  return {
    fileName: "",
    byteCount: file.byteCount,
    readChunks: async handleChunk => {
      for (let offset = 0; offset < file.byteCount; offset += CHUNK_BYTE_COUNT) {
        await handleChunk(await file.readBytes(offset, CHUNK_BYTE_COUNT));
      }
    },
  };
}

/** Excludes hidden files, such as the "._name.csv" that macOS adds for each file. */
function isTextEntry({ name }: ZipEntry): boolean {
  return /(^|\/)[^./][^/]*\.(csv|tsv|txt)$/i.test(name);
}

async function listTextSources(file: ZipFile): Promise<TextSource[]> {
  const isArchive = String.fromCharCode(...(await file.readBytes(0, 4))) === "PK\x03\x04";
  if (!isArchive) return [createFileSource(file)];

  const entries = await readZipDirectory(file);
  if (!entries.some(isTextEntry)) {
    const isSpreadsheet = entries.some(({ name }) => /^(xl\/|Index\/|content\.xml)/.test(name));
    throw new CsvImportError(t(isSpreadsheet ? "csv.errors.spreadsheet" : "csv.errors.noTextInArchive"));
  }
  return entries.filter(isTextEntry).map(entry => ({
    fileName: entry.name.slice(entry.name.lastIndexOf("/") + 1),
    byteCount: entry.byteCount,
    readChunks: handleChunk => verifyZipEntry(file, entry, handleChunk),
  }));
}

async function readSourceTables(source: TextSource, reportProgress: ReportProgress): Promise<Table[]> {
  const decoder = new TextDecoder();
  let text = "";
  await source.readChunks(chunk => {
    text += decoder.decode(chunk, { stream: true });
    return reportProgress(text.length / source.byteCount / 2);
  });
  return runStepsAsync(scaleSteps(readTables(text, source.fileName), 0.5, 1), reportProgress);
}

async function readAllTables(file: ZipFile, reportProgress: ReportProgress): Promise<Table[]> {
  const sources = await listTextSources(file);
  const totalByteCount = sumBy(sources, source => source.byteCount);
  if (totalByteCount > MAX_IMPORT_BYTE_COUNT) throw new CsvImportError(t("csv.errors.tooLarge"));

  const tables: Table[] = [];
  let readByteCount = 0;
  let rowCount = 0;
  for (const source of sources) {
    const sourceTables = await readSourceTables(source, fraction =>
      reportProgress((readByteCount + fraction * source.byteCount) / totalByteCount),
    ).catch((error: unknown): Table[] => {
      if (!(error instanceof NotTableError) || sources.length === 1) throw error;
      // The empty table makes the preview name the file as not imported.
      return [{ fileName: source.fileName, title: "", delimiter: ",", columns: [], rows: [] }];
    });
    tables.push(...sourceTables);
    readByteCount += source.byteCount;
    rowCount += sumBy(sourceTables, ({ rows }) => rows.length);
    if (rowCount > MAX_IMPORT_ROW_COUNT) throw new CsvImportError(t("csv.errors.tooManyRows"));
  }
  assertNotEmpty(tables);
  return tables;
}

/** Returns the tables of a text file, or of every text file in a ZIP archive. Rejects with a `CsvImportError`. */
export async function readImportFile(file: ZipFile, reportProgress: ReportProgress): Promise<Table[]> {
  try {
    return await readAllTables(file, reportProgress);
  } catch (error) {
    if (!(error instanceof ArchiveError)) throw error;
    throw new CsvImportError(t(error.reason === "oversized" ? "csv.errors.tooLarge" : "csv.errors.damagedArchive"));
  }
}
