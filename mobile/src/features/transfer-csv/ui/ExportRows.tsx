import { type ReactNode, useState } from "react";
import { ActivityIndicator } from "react-native";

import { createFoodEntryStore } from "@/entities/food";
import { useWeightUnit } from "@/entities/profile";
import { createWeighInStore } from "@/entities/weight";
import { useAccountStores } from "@/shared/account";
import { t } from "@/shared/i18n";
import { useServices } from "@/shared/services";
import { type CollectionStore, listAllItems } from "@/shared/storage";
import { ListRow, showToast } from "@/shared/ui";

import { formatFoodCsv, formatWeightCsv } from "../model/formatCsv";

interface ExportRowProps<Item> {
  title: string;
  fileNamePart: string;
  store: CollectionStore<Item>;
  formatCsv: (items: Item[]) => string;
}

function ExportRow<Item>({ title, fileNamePart, store, formatCsv }: ExportRowProps<Item>): ReactNode {
  const { clock, crashReporter, fileSharing } = useServices();
  const [isExporting, setIsExporting] = useState(false);

  async function exportFile(): Promise<void> {
    try {
      const fileName = `steadyplate-${fileNamePart}-${clock.getCurrentDate()}.csv`;
      await fileSharing.shareFile(
        fileSharing.writeTextFile(fileName, formatCsv(listAllItems(store.getState()))),
        "text/csv",
      );
    } catch (error) {
      crashReporter.reportError(error);
      showToast({ message: t("csv.exportFailed"), isError: true });
    }
    setIsExporting(false);
  }

  function startExport(): void {
    if (isExporting) return;
    if (store.getState().listPartitionNames().length === 0)
      return showToast({ message: t("csv.nothingToExport"), isError: true });
    setIsExporting(true);
    // The indicator is drawn before a long history occupies the JavaScript thread.
    setTimeout(exportFile);
  }

  return (
    <ListRow
      icon="share-outline"
      title={title}
      value="CSV"
      trailing={isExporting ? <ActivityIndicator /> : undefined}
      onPress={startExport}
    />
  );
}

export function ExportWeighInsRow(): ReactNode {
  const unit = useWeightUnit();
  const store = useAccountStores().getStore(createWeighInStore);
  return (
    <ExportRow
      title={t("csv.exportWeighIns")}
      fileNamePart="weigh-ins"
      store={store}
      formatCsv={weighIns => formatWeightCsv(weighIns, unit)}
    />
  );
}

export function ExportFoodLogRow(): ReactNode {
  const store = useAccountStores().getStore(createFoodEntryStore);
  return <ExportRow title={t("csv.exportFoodLog")} fileNamePart="food-log" store={store} formatCsv={formatFoodCsv} />;
}
