import { parseWeightCsv } from "../weight/parseWeightCsv";

export function parseLines(lines, options = {}) {
  return parseWeightCsv(lines.join("\n"), { defaultUnit: "kg", currentDate: "2027-01-07", ...options });
}

export function parseWeights(lines, options) {
  return Object.fromEntries(parseLines(lines, options).weighIns.map(({ date, weightKg }) => [date, weightKg]));
}

export function getChoices(lines, options) {
  try {
    parseLines(lines, options);
  } catch (error) {
    return error.choices;
  }
  return [];
}

export const EXPECTED_WEIGHTS = { "2026-03-04": 70.2, "2026-03-15": 69.8 };
