import type { EnergyUnit } from "@/shared/lib/units";

import type { DateOrder } from "./table/parseDateCell";
import type { FileWeightUnit } from "./weight/parseWeightCell";

/** The user's answers and corrections. A column is given by its label, and null imports none. */
export interface CsvAnswers {
  dateColumn?: string;
  dateOrder?: DateOrder;
  weightColumn?: string | null;
  weightUnit?: FileWeightUnit;
  personName?: string;
  energyColumn?: string | null;
  energyUnit?: EnergyUnit;
}

export interface CsvChoice {
  label: string;
  /** Sample values. */
  detail?: string;
  answers: CsvAnswers;
}

/** A file cannot be read. `message` is for the user; with `choices`, parsing again with one of them continues. */
export class CsvImportError extends Error {
  override name = "CsvImportError";
  readonly choices: CsvChoice[];

  constructor(message: string, choices: CsvChoice[] = []) {
    super(message);
    this.choices = choices;
  }
}

/** The file is binary, or is text without rows. */
export class NotTableError extends CsvImportError {}
