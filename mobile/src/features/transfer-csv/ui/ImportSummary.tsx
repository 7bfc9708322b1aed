import type { ReactNode } from "react";

import { t } from "@/shared/i18n";
import { formatNumber } from "@/shared/lib/numbers";
import { Button, Card, Icon, Text } from "@/shared/ui";

import type { ImportItems } from "../model/planImport";
import { SkippedRowList } from "./SkippedRowList";

interface ImportSummaryProps {
  result: ImportItems;
  status: "succeeded" | "cancelled" | "failed";
  onDone: () => void;
  onUndo: () => void;
}

/** Done is not in the screen's footer, where a second tap on Import would hit it. */
export function ImportSummary({ result, status, onDone, onUndo }: ImportSummaryProps): ReactNode {
  const itemCount = result.weighIns.length + result.entries.length;
  const importedCount = formatNumber(itemCount);
  return (
    <>
      <Card>
        {status === "succeeded" ? (
          <Icon name="checkmark-circle" size={40} color="success" />
        ) : (
          <Icon name="alert-circle" size={40} color="error" />
        )}
        <Text role="heading" variant="title">
          {t("csv.summary", { importedCount, skippedCount: formatNumber(result.skippedRows.length) })}
        </Text>
        {status !== "succeeded" && <Text role="alert">{t(`csv.unfinished.${status}`)}</Text>}
        <Button label={t("common.done")} onPress={onDone} />
        {/* Until its first write succeeds, the last import is still the previous one. */}
        {itemCount > 0 && (
          <Button variant="secondary" icon="arrow-undo-outline" label={t("csv.undoImport")} onPress={onUndo} />
        )}
      </Card>
      <SkippedRowList skippedRows={result.skippedRows} />
    </>
  );
}
