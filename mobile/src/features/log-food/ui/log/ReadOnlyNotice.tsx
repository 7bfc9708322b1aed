import type { ReactNode } from "react";

import { t } from "@/shared/i18n";
import { Notice } from "@/shared/ui";

import { useFoodAccess } from "../../model/useFoodAccess";

export function ReadOnlyNotice(): ReactNode {
  const { runWhenEditable } = useFoodAccess();
  return (
    <Notice
      icon="lock-closed-outline"
      message={t("food.locked.readOnly")}
      action={{ label: t("food.locked.seePlans"), onPress: runWhenEditable }}
    />
  );
}
