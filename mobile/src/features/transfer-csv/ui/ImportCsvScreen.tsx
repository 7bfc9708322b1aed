import type { ReactNode } from "react";

import { formatDateTime, t } from "@/shared/i18n";
import { formatNumber } from "@/shared/lib/numbers";
import { useServices } from "@/shared/services";
import {
  Button,
  DoubleTapGuard,
  EmptyState,
  JobProgressScreen,
  ListRow,
  navigateBack,
  RowGroup,
  Screen,
  ScreenHeader,
} from "@/shared/ui";

import type { ImportItems } from "../model/planImport";
import { useCsvImport } from "../model/useCsvImport";
import { ImportPreview } from "./ImportPreview";
import { ImportSummary } from "./ImportSummary";

function formatImportLabel({ weighIns, entries }: ImportItems): string {
  if (weighIns.length > 0 && entries.length > 0) return t("csv.preview.importBoth");
  const count = weighIns.length + entries.length;
  return t(entries.length > 0 ? "csv.preview.importFood" : "csv.preview.importWeighIns", {
    count,
    formattedCount: formatNumber(count),
  });
}

export function ImportCsvScreen(): ReactNode {
  const { dialogs } = useServices();
  const { state, progress, jobName, lastImport, chooseFile, applyAnswers, importPlan, undoLastImport, cancelJob } =
    useCsvImport();
  const title = t("csv.importTitle");
  const header = <ScreenHeader title={title} />;
  const anotherFileButton = <Button variant="secondary" label={t("csv.chooseAnotherFile")} onPress={chooseFile} />;

  async function confirmUndo(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t("csv.undoQuestion.title"),
      message: t("csv.undoQuestion.message"),
      confirmLabel: t("csv.undoImport"),
      cancelLabel: t("common.cancel"),
      isDestructive: true,
    });
    if (isConfirmed) await undoLastImport();
  }

  if (progress !== null) {
    return (
      <JobProgressScreen
        screenTitle={title}
        jobTitle={t(`csv.jobs.${jobName}`)}
        progress={progress}
        onCancel={cancelJob}
      />
    );
  }

  switch (state.step) {
    case "start":
      return (
        <Screen header={header} footer={<Button label={t("csv.chooseFile")} onPress={chooseFile} />}>
          <EmptyState
            icon="document-text-outline"
            title={t("csv.introduction.title")}
            message={t("csv.introduction.message")}
          />
          {lastImport && (
            <RowGroup>
              <ListRow
                icon="arrow-undo-outline"
                title={t("csv.undoLastImport")}
                detail={`${lastImport.fileName} · ${formatDateTime(lastImport.createdAt, "shortDayMonth")}`}
                onPress={confirmUndo}
              />
            </RowGroup>
          )}
        </Screen>
      );
    case "refused":
      return (
        <Screen header={header} footer={<Button label={t("csv.chooseAnotherFile")} onPress={chooseFile} />}>
          <EmptyState icon="alert-circle-outline" title={t("csv.refusedTitle")} message={state.message} />
        </Screen>
      );
    case "question":
      return (
        <Screen header={header} footer={anotherFileButton}>
          <EmptyState icon="help-circle-outline" title={t("csv.questionTitle")} message={state.question.message} />
          <RowGroup>
            {state.question.choices.map(({ label, detail, answers }, index) => (
              <ListRow key={index} title={label} detail={detail} onPress={() => applyAnswers(state.file, answers)} />
            ))}
          </RowGroup>
          <DoubleTapGuard key={state.question.message} />
        </Screen>
      );
    case "preview": {
      const { file, plan } = state;
      const hasNewItems = plan.weighIns.length + plan.entries.length > 0;
      const importButton = <Button label={formatImportLabel(plan)} onPress={() => importPlan(file, plan)} />;
      return (
        <Screen header={header} footer={hasNewItems ? importButton : anotherFileButton}>
          <ImportPreview file={file} plan={plan} onCorrect={answers => applyAnswers(file, answers)} />
          <DoubleTapGuard />
        </Screen>
      );
    }
    case "summary":
      return (
        <Screen header={header}>
          <ImportSummary result={state.result} status={state.status} onDone={navigateBack} onUndo={undoLastImport} />
        </Screen>
      );
  }
}
