import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { t } from "@/shared/i18n";
import { ListRow, showToast, useColors } from "@/shared/ui";

import { type PurchaseOutcome, restorePurchases } from "../model/purchaseActions";
import { usePurchaseAction } from "../model/usePurchaseAction";

function showOutcome(outcome: PurchaseOutcome | null): void {
  if (outcome) showToast({ message: t(`paywall.outcomes.${outcome}`), isError: outcome !== "subscribed" });
}

export function RestorePurchasesRow(): ReactNode {
  const colors = useColors();
  const action = usePurchaseAction();
  return (
    <ListRow
      icon="refresh-outline"
      title={t("paywall.restore")}
      trailing={action.isPending ? <ActivityIndicator color={colors.secondaryText} /> : undefined}
      onPress={action.isPending ? undefined : () => action.mutate(restorePurchases, { onSuccess: showOutcome })}
    />
  );
}
