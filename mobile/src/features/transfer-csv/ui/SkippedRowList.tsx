import type { ReactNode } from "react";

import { t } from "@/shared/i18n";
import { groupItems } from "@/shared/lib/groupItems";
import { formatNumber } from "@/shared/lib/numbers";
import { ListRow, RowGroup, SectionLabel } from "@/shared/ui";

import type { SkippedRow } from "../model/table/readDatedValues";

const MAX_LISTED_LINE_COUNT = 20;
const MAX_LISTED_FILE_COUNT = 3;

function formatLineNumbers(rows: SkippedRow[]): string {
  const lineNumbers = rows
    .slice(0, MAX_LISTED_LINE_COUNT)
    .map(row => row.lineNumber)
    .join(", ");
  return t("csv.skipped.lines", { count: rows.length, lineNumbers }) + (rows.length > MAX_LISTED_LINE_COUNT ? "…" : "");
}

function formatPositions(rows: SkippedRow[]): string {
  return [...groupItems(rows, row => row.fileName ?? "")]
    .slice(0, MAX_LISTED_FILE_COUNT)
    .map(([fileName, fileRows]) => (fileName && `${fileName} · `) + formatLineNumbers(fileRows))
    .join("\n");
}

export function SkippedRowList({ skippedRows }: { skippedRows: SkippedRow[] }): ReactNode {
  if (skippedRows.length === 0) return null;
  return (
    <>
      <SectionLabel icon="remove-circle-outline" label={t("csv.skipped.title")} />
      <RowGroup>
        {[...groupItems(skippedRows, row => row.reason)].map(([reason, rows]) => (
          <ListRow
            key={reason}
            title={t(`csv.skipped.reasons.${reason}`)}
            detail={formatPositions(rows)}
            value={formatNumber(rows.length)}
          />
        ))}
      </RowGroup>
    </>
  );
}
