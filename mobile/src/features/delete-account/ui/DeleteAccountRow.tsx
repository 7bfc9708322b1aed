import { router } from "expo-router";
import type { ReactNode } from "react";

import { t } from "@/shared/i18n";
import { ListRow } from "@/shared/ui";

export function DeleteAccountRow(): ReactNode {
  return (
    <ListRow
      isDestructive
      icon="trash-outline"
      title={t("account.deletion.label")}
      onPress={() => router.navigate("/delete-account")}
    />
  );
}
