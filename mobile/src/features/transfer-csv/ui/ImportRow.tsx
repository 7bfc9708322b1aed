import { router } from "expo-router";
import type { ReactNode } from "react";

import { t } from "@/shared/i18n";
import { ListRow } from "@/shared/ui";

export function ImportRow(): ReactNode {
  return (
    <ListRow
      icon="download-outline"
      title={t("csv.importTitle")}
      detail={t("csv.importDetail")}
      onPress={() => router.navigate("/import-csv")}
    />
  );
}
