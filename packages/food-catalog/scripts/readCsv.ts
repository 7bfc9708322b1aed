import { readFileSync } from "node:fs";
import path from "node:path";

import Papa from "papaparse";

export const DATA_DIRECTORY = path.join(__dirname, "../data");

export function readCsv<Row>(fileName: string): Row[] {
  const text = readFileSync(path.join(DATA_DIRECTORY, fileName), "utf8");
  const { data, errors } = Papa.parse<Row>(text, { delimiter: ",", header: true, skipEmptyLines: true });
  if (errors[0]) throw new Error(`${fileName}, data row ${errors[0].row}: ${errors[0].message}`);
  return data;
}

export function splitList(cell: string): string[] {
  return cell === "" ? [] : cell.split(";");
}
