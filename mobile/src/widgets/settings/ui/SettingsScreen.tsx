import { router } from "expo-router";
import type { ReactNode } from "react";

import { RemindersRow } from "@/features/schedule-reminders";
import { HealthSyncRow } from "@/features/sync-health";
import { t } from "@/shared/i18n";
import { ListRow, RowGroup, Screen, ScreenHeader, SectionLabel } from "@/shared/ui";

import { PlanRows } from "./PlanRows";
import { AppearanceRow, UnitRow } from "./PreferenceRows";

export function SettingsScreen(): ReactNode {
  return (
    <Screen header={<ScreenHeader title={t("settings.title")} />}>
      <SectionLabel label={t("settings.sections.plan")} />
      <PlanRows />
      <SectionLabel label={t("settings.sections.preferences")} />
      <RowGroup>
        <UnitRow />
        <AppearanceRow />
        <RemindersRow />
      </RowGroup>
      <SectionLabel label={t("settings.sections.data")} />
      <RowGroup>
        <HealthSyncRow />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="information-circle-outline"
          title={t("settings.about.title")}
          onPress={() => router.navigate("/about")}
        />
      </RowGroup>
    </Screen>
  );
}
