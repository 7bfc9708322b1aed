import { normalizeName } from "../table/table";

/** A "statistic" is a goal, an average or a longer period's total. A "foodOrTotal" is a total if it equals a sum of foods. */
export type RowRole = "food" | "foodOrTotal" | "total" | "statistic";

const TOTAL_PATTERN = /\b((sub)?totals?|sum)\b/i;
const STATISTIC_PATTERN =
  /\b(average|avg|goal|target|budget|remaining|left|net|deficit|burn(ed|t)|(week|month)(ly)?)\b/i;
const QUALIFIER_PATTERN =
  /^(daily|[a-z]*day|grand|sub|meal|breakfast|lunch|dinner|snacks?|calories?|k?cals?|for|the|your|s)$/;

/** Returns the role of a label such as "Total for the day", and null for a food's name such as "Total cereal". */
export function findSummaryRole(label: string): RowRole | null {
  if (!TOTAL_PATTERN.test(label) && !STATISTIC_PATTERN.test(label)) return null;
  const isSummary = normalizeName(label)
    .split(" ")
    .every(word => [TOTAL_PATTERN, STATISTIC_PATTERN, QUALIFIER_PATTERN].some(pattern => pattern.test(word)));
  if (!isSummary) return null;
  return STATISTIC_PATTERN.test(label) ? "statistic" : "total";
}
