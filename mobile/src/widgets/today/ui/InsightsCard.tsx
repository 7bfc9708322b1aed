import { router } from "expo-router";
import type { ReactNode } from "react";

import { t } from "@/shared/i18n";
import { ListRow, RowGroup } from "@/shared/ui";

export function InsightsCard(): ReactNode {
  return (
    <RowGroup>
      <ListRow
        icon="stats-chart-outline"
        title={t("insights.title")}
        detail={t("insights.invitation")}
        onPress={() => router.navigate("/insights")}
      />
    </RowGroup>
  );
}
