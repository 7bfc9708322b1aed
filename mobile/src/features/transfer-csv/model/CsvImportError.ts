import type { DateOrder } from "./parseDateCell";

/** The user's answers about a file that can be read in more than one way. */
export interface CsvAnswers {
  dateOrder?: DateOrder;
  personName?: string;
}

interface CsvChoice {
  label: string;
  answers: CsvAnswers;
}

/** A file cannot be read. `message` is for the user; with `choices`, parsing again with one of them succeeds. */
export class CsvImportError extends Error {
  override name = "CsvImportError";
  readonly choices: CsvChoice[];

  constructor(message: string, choices: CsvChoice[] = []) {
    super(message);
    this.choices = choices;
  }
}
