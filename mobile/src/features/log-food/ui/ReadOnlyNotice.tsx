import type { ReactNode } from "react";

import { t } from "@/shared/i18n";
import { Notice } from "@/shared/ui";

import { useFoodAccess } from "../model/useFoodAccess";

export function ReadOnlyNotice(): ReactNode {
  const { isReadOnly, isLockShown, runWhenEditable } = useFoodAccess();
  if (!isReadOnly) return null;
  if (!isLockShown) return <Notice icon="time-outline" message={t("paywall.status.checking")} />;
  return (
    <Notice
      icon="lock-closed-outline"
      message={t("foodLog.locked.readOnly")}
      action={{ label: t("food.actions.seePlans"), onPress: runWhenEditable }}
    />
  );
}
