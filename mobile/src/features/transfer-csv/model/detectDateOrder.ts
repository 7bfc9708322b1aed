import { t } from "@/shared/i18n";
import { type CalendarDate, formatDate } from "@/shared/lib/calendarDate";

import { CsvImportError } from "./CsvImportError";
import { type DateOrder, listPossibleOrders, parseDateText } from "./parseDateCell";

interface DatedLine {
  lineNumber: number;
  dateText: string;
}

/** Returns the one order that reads every readable date as a past date, or throws an error with the choices. */
export function detectDateOrder(lines: DatedLine[], currentDate: CalendarDate): DateOrder {
  const interpretedLines = lines
    .map(({ lineNumber, dateText }) => ({
      lineNumber,
      dateText,
      interpretations: listPossibleOrders(dateText).flatMap(order => {
        const date = parseDateText(dateText, order);
        return date !== null && date <= currentDate ? [{ order, date }] : [];
      }),
    }))
    .filter(line => line.interpretations.length > 0);
  const [firstLine] = interpretedLines;
  if (firstLine === undefined) return "dayFirst";

  const consistentOrders = firstLine.interpretations
    .map(interpretation => interpretation.order)
    .filter(order => interpretedLines.every(line => line.interpretations.some(other => other.order === order)));
  const ambiguousLine = interpretedLines.find(line => new Set(line.interpretations.map(({ date }) => date)).size > 1);
  // No locale writes the month first with dots.
  if (consistentOrders.includes("dayFirst") && firstLine.dateText.includes(".")) return "dayFirst";
  if (consistentOrders[0] && (consistentOrders.length === 1 || !ambiguousLine)) return consistentOrders[0];

  if (ambiguousLine === undefined) throw new CsvImportError(t("csv.errors.mixedDateOrders"));
  const { dateText, lineNumber, interpretations } = ambiguousLine;
  throw new CsvImportError(
    t("csv.errors.ambiguousDateOrder", { dateText, lineNumber }),
    interpretations.map(({ order, date }) => ({
      label: formatDate(date, "d MMMM yyyy"),
      answers: { dateOrder: order },
    })),
  );
}
