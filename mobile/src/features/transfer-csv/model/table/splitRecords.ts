import type { Steps } from "../steps";
import { isDateCell, MONTH_PREFIXES } from "./parseDateCell";

export interface CsvRecord {
  lineNumber: number;
  cells: string[];
}

interface SplitText {
  cells: string[];
  /** "open" when the text ends inside a quoted cell, and "stray" when text follows a cell's closing quote. */
  quoting: "valid" | "open" | "stray";
}

const MAX_CELL_LINE_COUNT = 100;
const RECORD_COUNT_PER_STEP = 500;
const OPEN_CELL_PATTERN = /^ *"[^"]*(?:""[^"]*)*$/;
const MONTH_SOURCE = `(?:${MONTH_PREFIXES.join("|")})[a-z]{0,6}`;
/** "March 3, 2025" or "3 March 2025", which is one cell also without quotes. */
const LONG_DATE_SOURCE = `(?:${MONTH_SOURCE} \\d{1,2},?|\\d{1,2} ${MONTH_SOURCE}) 20\\d{2}\\b`;
const STONE_AND_POUNDS_SOURCE = "\\d{1,2} ?st(?:ones?)? [\\d.]+(?: ?lbs?)?";

/** Papa Parse cannot be used for reading: after a stray quote it takes the rest of the file as one cell. */
function createSplitter(delimiter: string): (text: string) => SplitText {
  if (delimiter === " ") {
    const wordPattern = new RegExp(`${LONG_DATE_SOURCE}|${STONE_AND_POUNDS_SOURCE}|\\S+`, "gi");
    return text => ({ cells: text.match(wordPattern) ?? [], quoting: "valid" });
  }
  const cellPattern = new RegExp(
    ` *"([^"]*(?:""[^"]*)*)" *(?=[${delimiter}]|$)|(?:${LONG_DATE_SOURCE})?[^${delimiter}]*`,
    "iy",
  );

  return text => {
    const result: SplitText = { cells: [], quoting: "valid" };
    for (let offset = 0; offset <= text.length; offset = cellPattern.lastIndex + 1) {
      cellPattern.lastIndex = offset;
      const match = cellPattern.exec(text);
      const quotedText = match?.[1]?.replaceAll('""', '"');
      const cell = (quotedText ?? match?.[0] ?? "").trim();
      if (quotedText === undefined && cell.startsWith('"') && result.quoting === "valid") {
        result.quoting = OPEN_CELL_PATTERN.test(text.slice(offset)) ? "open" : "stray";
      }
      result.cells.push(cell);
    }
    return result;
  };
}

/** Splits `lines` into records and drops the empty ones. A quote that never closes properly is ordinary text. */
export function* splitRecords(lines: string[], delimiter: string): Steps<CsvRecord[]> {
  const splitText = createSplitter(delimiter);

  function readRecord(startIndex: number): { cells: string[]; lineCount: number } {
    let text = lines[startIndex] ?? "";
    const { cells, quoting } = splitText(text);
    if (quoting !== "open") return { cells, lineCount: 1 };

    const dateIndex = cells.findIndex(isDateCell);
    for (const [offset, line] of lines.slice(startIndex + 1, startIndex + MAX_CELL_LINE_COUNT).entries()) {
      const isNextRecord = dateIndex !== -1 && isDateCell(splitText(line).cells[dateIndex] ?? "");
      if (isNextRecord) break;
      text += `\n${line}`;
      const joined = splitText(text);
      if (joined.quoting === "valid") return { cells: joined.cells, lineCount: offset + 2 };
      if (joined.quoting === "stray") break;
    }
    return { cells, lineCount: 1 };
  }

  const records: CsvRecord[] = [];
  for (let lineIndex = 0; lineIndex < lines.length;) {
    const { cells, lineCount } = readRecord(lineIndex);
    if (cells.some(Boolean)) records.push({ lineNumber: lineIndex + 1, cells });
    lineIndex += lineCount;
    if (records.length % RECORD_COUNT_PER_STEP === 0) yield lineIndex / lines.length;
  }
  return records;
}
