import type { ReactNode } from "react";

import { createFoodEntryStore } from "@/entities/food";
import { useUnits } from "@/entities/profile";
import { createWeighInStore, selectAllWeighIns } from "@/entities/weight";
import { useAccountStores } from "@/shared/account";
import { t } from "@/shared/i18n";
import { useServices } from "@/shared/services";
import type { CollectionState, CollectionStore } from "@/shared/storage";
import { ListRow, showToast, useJobRunner } from "@/shared/ui";

import { formatFoodCsv, formatWeightCsv } from "../model/formatCsv";
import { type ReportProgress, runStepsAsync } from "../model/steps";

interface ExportRowProps<Item> {
  title: string;
  fileNamePart: string;
  store: CollectionStore<Item>;
  formatCsv: (state: CollectionState<Item>, reportProgress: ReportProgress) => Promise<string> | string;
}

function ExportRow<Item>({ title, fileNamePart, store, formatCsv }: ExportRowProps<Item>): ReactNode {
  const { clock, crashReporter, fileSharing } = useServices();
  const { progress, runJob } = useJobRunner();

  async function exportFile(): Promise<void> {
    if (store.getState().listPartitionNames().length === 0) {
      return showToast({ message: t("csv.nothingToExport"), isError: true });
    }
    const job = await runJob(async reportProgress => {
      const fileName = `steadyplate-${fileNamePart}-${clock.getCurrentDate()}.csv`;
      const uri = fileSharing.writeTextFile(fileName, await formatCsv(store.getState(), reportProgress));
      await fileSharing.shareFile(uri, "text/csv");
    });
    if (job.status !== "failed") return;
    crashReporter.reportError(job.error);
    showToast({ message: t("csv.exportFailed"), isError: true });
  }

  const value = progress ? t("common.percentage", { percentage: Math.round(progress * 100) }) : "CSV";
  return <ListRow icon="share-outline" title={title} value={value} onPress={exportFile} />;
}

export function ExportWeighInsRow(): ReactNode {
  const { weightUnit } = useUnits();
  return (
    <ExportRow
      title={t("csv.exportWeighIns")}
      fileNamePart="weigh-ins"
      store={useAccountStores().getStore(createWeighInStore)}
      formatCsv={state => formatWeightCsv(selectAllWeighIns(state), weightUnit)}
    />
  );
}

export function ExportFoodLogRow(): ReactNode {
  const { energyUnit } = useUnits();
  return (
    <ExportRow
      title={t("csv.exportFoodLog")}
      fileNamePart="food-log"
      store={useAccountStores().getStore(createFoodEntryStore)}
      formatCsv={(log, reportProgress) => runStepsAsync(formatFoodCsv(log, energyUnit), reportProgress)}
    />
  );
}
