import { usePreventRemove } from "expo-router/react-navigation";
import type { ReactNode } from "react";

import { t } from "@/shared/i18n";
import { useCurrentUser, useServices } from "@/shared/services";
import { Button, ListRow, Notice, RowGroup, Screen, ScreenHeader, SectionLabel, Text } from "@/shared/ui";

import type { AccountDeletion } from "../model/useAccountDeletion";

const DELETED_CONTENTS = [
  { name: "log", icon: "restaurant-outline" },
  { name: "photos", icon: "images-outline" },
  { name: "partners", icon: "people-outline" },
] as const;

export function DeletionSummaryScreen({ deletion }: { deletion: AccountDeletion }): ReactNode {
  const { billing, externalLinks } = useServices();
  const email = useCurrentUser()?.email ?? undefined;
  const { isDeleting, errorMessage, confirmDeletion } = deletion;
  // The request cannot be cancelled, so the screen stays open to show its result.
  usePreventRemove(isDeleting, () => undefined);

  return (
    <Screen
      header={<ScreenHeader title={t("account.deletion.label")} />}
      footer={
        <>
          {errorMessage && <Notice isError message={errorMessage} />}
          <Button
            variant="destructive"
            icon="trash-outline"
            label={t(isDeleting ? "account.deletion.inProgress" : "account.deletion.submit")}
            isLoading={isDeleting}
            onPress={confirmDeletion}
          />
        </>
      }
    >
      <Text role="heading" variant="title">
        {t("account.deletion.title")}
      </Text>
      <Text color="secondaryText">{t("account.deletion.message")}</Text>
      <Notice
        icon="card-outline"
        message={t("account.deletion.billing")}
        action={{
          label: t("account.manageSubscription"),
          onPress: () => externalLinks.openUrl(billing.managementUrl),
        }}
      />
      <SectionLabel label={t("account.deletion.contentsLabel")} />
      <RowGroup>
        <ListRow icon="person-outline" title={t("account.deletion.account")} detail={email} />
        {DELETED_CONTENTS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`account.deletion.${name}.title`)}
            detail={t(`account.deletion.${name}.detail`)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
