import type { ReactNode } from "react";

import { createWeighInStore, selectAllWeighIns } from "@/entities/weight";
import { useAccountStore } from "@/shared/account";
import { t } from "@/shared/i18n";
import { Button, EmptyState, IconButton, Screen, ScreenHeader } from "@/shared/ui";

import { useWeighInAccess } from "../model/useWeighInAccess";
import { HistoryList } from "./HistoryList";

export function WeightHistoryScreen(): ReactNode {
  const weighIns = useAccountStore(createWeighInStore, selectAllWeighIns);
  const { openPad } = useWeighInAccess();
  const isEmpty = weighIns.length === 0;
  return (
    <Screen
      isScrollable={isEmpty}
      header={
        <ScreenHeader
          title={t("weight.history.title")}
          trailing={
            !isEmpty && <IconButton icon="add" color="accentText" label={t("weight.weighIn")} onPress={openPad} />
          }
        />
      }
    >
      {isEmpty ? (
        <EmptyState
          icon="scale-outline"
          title={t("weight.history.emptyTitle")}
          message={t("weight.history.emptyMessage")}
        >
          <Button label={t("weight.weighIn")} onPress={openPad} />
        </EmptyState>
      ) : (
        <HistoryList weighIns={weighIns} />
      )}
    </Screen>
  );
}
