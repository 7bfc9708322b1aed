import { router } from "expo-router";
import type { ReactNode } from "react";

import { CreateBackupRow, RestoreBackupRow } from "@/features/back-up-account";
import { DeleteAccountRow } from "@/features/delete-account";
import { usePendingPartnerWriteCount } from "@/features/publish-shared-days";
import { RestorePurchasesRow, SubscriptionRow } from "@/features/purchase-subscription";
import { RemindersRow } from "@/features/schedule-reminders";
import { SignOutRow } from "@/features/sign-in";
import { CloudSyncRow, usePendingSyncChangeCount } from "@/features/sync-cloud";
import { HealthSyncRow } from "@/features/sync-health";
import { ExportFoodLogRow, ExportWeighInsRow, ImportRow } from "@/features/transfer-csv";
import { t } from "@/shared/i18n";
import { ListRow, RowGroup, Screen, ScreenHeader, SectionLabel } from "@/shared/ui";

import { PlanRows } from "./PlanRows";
import { AppearanceRow, UnitRow } from "./PreferenceRows";

export function SettingsScreen(): ReactNode {
  const partnerPendingCount = usePendingPartnerWriteCount();
  const syncPendingCount = usePendingSyncChangeCount();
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
        <ListRow
          icon="restaurant-outline"
          title={t("ownFoods.title")}
          detail={t("ownFoods.settingsDetail")}
          onPress={() => router.navigate("/your-foods")}
        />
        <CloudSyncRow partnerPendingCount={partnerPendingCount} />
        <CreateBackupRow />
        <RestoreBackupRow />
        <HealthSyncRow />
        <ImportRow />
        <ExportWeighInsRow />
        <ExportFoodLogRow />
      </RowGroup>
      <SectionLabel label={t("settings.sections.account")} />
      <RowGroup>
        <SubscriptionRow />
        <RestorePurchasesRow />
        <SignOutRow hasPendingPartnerWrites={partnerPendingCount > 0} hasPendingSyncChanges={syncPendingCount > 0} />
        <DeleteAccountRow />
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
