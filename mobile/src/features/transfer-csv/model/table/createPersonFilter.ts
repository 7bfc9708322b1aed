import { t } from "@/shared/i18n";
import { groupItems } from "@/shared/lib/groupItems";

import { CsvImportError } from "../CsvImportError";
import type { CsvRecord } from "./splitRecords";
import { type Column, getCell, type Table } from "./table";

const MAX_PERSON_CHOICE_COUNT = 10;

function assertSinglePerson(table: Table, personColumn: Column): void {
  const personNames = [...groupItems(table.rows, row => getCell(row, personColumn))]
    .filter(([personName]) => personName !== "")
    .sort(([, firstRows], [, secondRows]) => secondRows.length - firstRows.length)
    .slice(0, MAX_PERSON_CHOICE_COUNT)
    .map(([personName]) => personName);
  if (personNames.length < 2) return;
  throw new CsvImportError(
    t("csv.errors.severalPeople", { names: personNames.join(", ") }),
    personNames.map(personName => ({ label: personName, answers: { personName } })),
  );
}

/** Returns a predicate for the user's rows. Throws an error with the choices for several people and no `personName`. */
export function createPersonFilter(
  table: Table,
  personColumn?: Column,
  personName?: string,
): (row: CsvRecord) => boolean {
  if (personColumn && personName !== undefined) return row => getCell(row, personColumn) === personName;
  if (personColumn) assertSinglePerson(table, personColumn);
  return () => true;
}
