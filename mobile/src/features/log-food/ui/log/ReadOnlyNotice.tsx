import type { ReactNode } from "react";

import { t } from "@/shared/i18n";
import { Notice } from "@/shared/ui";

import { useFoodAccess } from "../../model/useFoodAccess";

export function ReadOnlyNotice({ hasEntries }: { hasEntries: boolean }): ReactNode {
  const { runWhenEditable } = useFoodAccess();
  return (
    <Notice
      icon="lock-closed-outline"
      message={hasEntries ? t("food.locked.readOnly") : t("food.locked.invitation")}
      action={{ label: t("food.locked.seePlans"), onPress: runWhenEditable }}
    />
  );
}
