import type { ReactNode } from "react";

import { t } from "@/shared/i18n";
import { formatNumber } from "@/shared/lib/numbers";
import {
  Button,
  Card,
  EmptyState,
  Icon,
  ListRow,
  navigateBack,
  RowGroup,
  Screen,
  ScreenHeader,
  Text,
} from "@/shared/ui";

import { useCsvImport } from "../model/useCsvImport";
import { ImportPreview } from "./ImportPreview";
import { SkippedRowList } from "./SkippedRowList";

export function ImportCsvScreen(): ReactNode {
  const { state, isReading, chooseFile, previewFile, saveImport, undoImport } = useCsvImport();
  const header = <ScreenHeader title={t("csv.importTitle")} />;
  const anotherFileButton = (
    <Button variant="secondary" label={t("csv.chooseAnotherFile")} isLoading={isReading} onPress={chooseFile} />
  );

  switch (state.step) {
    case "start":
      return (
        <Screen
          header={header}
          footer={<Button label={t("csv.chooseFile")} isLoading={isReading} onPress={chooseFile} />}
        >
          <EmptyState
            icon="document-text-outline"
            title={t("csv.introduction.title")}
            message={t("csv.introduction.message")}
          />
        </Screen>
      );
    case "refused":
      return (
        <Screen header={header} footer={anotherFileButton}>
          <EmptyState icon="alert-circle-outline" title={t("csv.refusedTitle")} message={state.message} />
        </Screen>
      );
    case "question":
      return (
        <Screen header={header} footer={anotherFileButton}>
          <EmptyState icon="help-circle-outline" title={t("csv.questionTitle")} message={state.question.message} />
          <RowGroup>
            {state.question.choices.map(({ label, answers }, index) => (
              <ListRow key={index} title={label} onPress={() => previewFile(state.file, answers)} />
            ))}
          </RowGroup>
        </Screen>
      );
    case "preview": {
      const { file, plan } = state;
      const count = plan.weighIns.length;
      const importButton = (
        <Button
          label={t("csv.preview.import", { count, formattedCount: formatNumber(count) })}
          onPress={() => saveImport(plan)}
        />
      );
      return (
        <Screen header={header} footer={count > 0 ? importButton : anotherFileButton}>
          <ImportPreview
            fileName={file.name}
            plan={plan}
            defaultUnit={file.options.defaultUnit}
            onChangeDefaultUnit={defaultUnit => previewFile(file, { defaultUnit })}
          />
        </Screen>
      );
    }
    case "summary":
      return (
        <Screen header={header} footer={<Button label={t("common.done")} onPress={navigateBack} />}>
          <Card>
            <Icon name="checkmark-circle" size={40} color="success" />
            <Text role="heading" variant="title">
              {t("csv.summary", {
                importedCount: formatNumber(state.savedWeighIns.length),
                skippedCount: formatNumber(state.skippedRows.length),
              })}
            </Text>
            <Button
              variant="secondary"
              icon="arrow-undo-outline"
              label={t("csv.undoImport")}
              onPress={() => undoImport(state.savedWeighIns)}
            />
          </Card>
          <SkippedRowList skippedRows={state.skippedRows} />
        </Screen>
      );
  }
}
