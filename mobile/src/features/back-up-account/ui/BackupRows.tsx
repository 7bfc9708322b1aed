import { router } from "expo-router";
import type { ReactNode } from "react";

import { t } from "@/shared/i18n";
import { ListRow } from "@/shared/ui";

export function CreateBackupRow(): ReactNode {
  return <ListRow icon="archive-outline" title={t("backup.create.title")} onPress={() => router.navigate("/backup")} />;
}

export function RestoreBackupRow(): ReactNode {
  return (
    <ListRow
      icon="folder-open-outline"
      title={t("backup.restore.title")}
      onPress={() => router.navigate("/restore-backup")}
    />
  );
}
