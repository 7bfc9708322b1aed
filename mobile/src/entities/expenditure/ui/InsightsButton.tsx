import { router } from "expo-router";
import type { ReactNode } from "react";

import { t } from "@/shared/i18n";
import { IconButton } from "@/shared/ui";

export function InsightsButton(): ReactNode {
  return (
    <IconButton icon="stats-chart-outline" label={t("insights.title")} onPress={() => router.navigate("/insights")} />
  );
}
