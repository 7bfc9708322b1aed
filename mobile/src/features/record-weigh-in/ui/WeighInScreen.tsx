import { type ReactNode, useState } from "react";

import { useCheckInHistory } from "@/entities/subscription";
import type { CalendarDate } from "@/shared/lib/calendarDate";

import { useWeighInAccess } from "../model/useWeighInAccess";
import { LockedPad } from "./LockedPad";
import { WeighInPad } from "./WeighInPad";

/** Edits the reading of `date` when one is stored. Otherwise it records a new weigh-in, within the free limit. */
export function WeighInScreen({ date }: { date: CalendarDate | undefined }): ReactNode {
  const { hasWeighIn } = useCheckInHistory();
  const { lockReason, openPad } = useWeighInAccess();
  // Both are read on mount, because the pad's own save or deletion changes them while the screen closes.
  const [editedDate] = useState(date !== undefined && hasWeighIn(date) ? date : null);
  const [wasLocked] = useState(lockReason !== null);

  if (editedDate === null && wasLocked && lockReason !== null) return <LockedPad onOpenPaywall={openPad} />;
  return <WeighInPad editedDate={editedDate} />;
}
