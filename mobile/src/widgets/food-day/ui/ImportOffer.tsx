import type { ReactNode } from "react";

import { createFoodEntryStore, hasEntriesUntil } from "@/entities/food";
import { ImportRow } from "@/features/transfer-csv";
import { useAccountStore } from "@/shared/account";
import { useCurrentDate } from "@/shared/services";
import { RowGroup } from "@/shared/ui";

/** Shown until the first food is logged. */
export function ImportOffer(): ReactNode {
  const currentDate = useCurrentDate();
  const hasEntries = useAccountStore(createFoodEntryStore, log => hasEntriesUntil(log, currentDate));
  if (hasEntries) return null;
  return (
    <RowGroup>
      <ImportRow />
    </RowGroup>
  );
}
