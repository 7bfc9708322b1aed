import { DIALECTS } from "../../src/text/regions";
import { getNameKey } from "../../src/text/tokenize";
import { readCsv, splitList } from "../readCsv";

export interface RegionalName {
  name: string;
  nameKey: string;
  dialect: number;
  /** The display name of a food that `name` means in `dialect`. */
  foodName: string;
}

export function readRegionalNames(): RegionalName[] {
  return readCsv<Record<"name" | "american" | "british", string>>("regionalNames.csv").flatMap(row =>
    (["american", "british"] as const).flatMap(column =>
      splitList(row[column]).map(foodName => ({
        name: row.name,
        nameKey: getNameKey(row.name),
        dialect: DIALECTS[column],
        foodName,
      })),
    ),
  );
}
