import { type ReactNode, useState } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { createListenerStatusStore, type Group, reopenListeners, useGroups } from "@/entities/group";
import { useWeeklyScore } from "@/features/publish-shared-days";
import { NudgePermissionNotice, ReceivedNudgeCard } from "@/features/send-nudge";
import { useAccountStore, useAccountStores } from "@/shared/account";
import { t } from "@/shared/i18n";
import { useIsOnline } from "@/shared/services";
import { Button, EmptyState, Screen, Sheet, TabHeader, useColors } from "@/shared/ui";

import { AddPartnerRows } from "./AddPartnerRows";
import { ConnectionNotice } from "./ConnectionNotice";
import { GroupCard } from "./GroupCard";
import { NoPartnersState } from "./NoPartnersState";
import { OwnScoreCard } from "./OwnScoreCard";

function FirstLoadState(): ReactNode {
  const colors = useColors();
  const stores = useAccountStores();
  const isOnline = useIsOnline();
  const hasFailed = useAccountStore(createListenerStatusStore, state => state.hasFailed);
  const isStale = useAccountStore(createListenerStatusStore, state => state.isStale);
  if (!isOnline || isStale) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t("partners.neverLoaded.title")}
        message={t("partners.neverLoaded.message")}
      />
    );
  }
  if (hasFailed) {
    return (
      <EmptyState icon="alert-circle-outline" title={t("common.crash.title")} message={t("partners.loadFailed")}>
        <Button label={t("common.retry")} onPress={() => reopenListeners(stores)} />
      </EmptyState>
    );
  }
  return (
    <ActivityIndicator aria-label={t("partners.loading")} size="large" color={colors.accent} style={styles.spinner} />
  );
}

function GroupList({ groups }: { groups: Group[] }): ReactNode {
  const score = useWeeklyScore();
  if (groups.length === 0) return <NoPartnersState />;
  return (
    <>
      <ConnectionNotice />
      <ReceivedNudgeCard />
      <OwnScoreCard score={score} />
      {groups.map(group => (
        <GroupCard key={group.id} group={group} ownWeek={score} />
      ))}
      <NudgePermissionNotice />
    </>
  );
}

export function PartnersScreen(): ReactNode {
  const groups = useGroups();
  const [isAdding, setIsAdding] = useState(false);
  const addButton = (
    <Button
      variant="link"
      icon="add"
      label={t("partners.add.button")}
      accessibilityLabel={t("partners.add.title")}
      onPress={() => setIsAdding(true)}
    />
  );
  return (
    <Screen isTab header={<TabHeader title={t("common.tabs.partners")} trailing={groups?.length ? addButton : null} />}>
      {groups === null ? <FirstLoadState /> : <GroupList groups={groups} />}
      {isAdding && (
        <Sheet title={t("partners.add.title")} onClose={() => setIsAdding(false)}>
          <AddPartnerRows onSelect={() => setIsAdding(false)} />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1 } });
