import { type NudgeErrorReason, sendNudgeContract } from "@steadyplate/contracts/nudges";
import * as z from "zod";
import { useStore } from "zustand";

import { useAccountStores } from "@/shared/account";
import { t } from "@/shared/i18n";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import { useExclusiveMutation } from "@/shared/lib/useExclusiveMutation";
import { CloudFunctionError, ConnectionError, useServices } from "@/shared/services";
import type { Membership } from "@/shared/services/partnerDatabase";
import { createValueStore, type RecordStorage, type ValueStore } from "@/shared/storage";
import { showToast, useRunSave } from "@/shared/ui";

const EXPLAINED_REASONS = [
  "notPartner",
  "alreadyCheckedIn",
  "checkInNotDue",
  "alreadyNudged",
] satisfies NudgeErrorReason[];

/** For each partner's user id, their local date when they were last nudged. */
export function createSentNudgeStore(storage: RecordStorage): ValueStore<Record<string, CalendarDate>> {
  return createValueStore(storage, { key: "sentNudges", schema: z.record(z.string(), z.string()), defaultValue: {} });
}

interface NudgeRequest {
  isSent: boolean;
  isSending: boolean;
  sendNudge: () => void;
}

export function useSendNudge({ userId, displayName: name }: Membership, partnerDate: CalendarDate): NudgeRequest {
  const { cloudFunctions } = useServices();
  const runSave = useRunSave();
  const store = useAccountStores().getStore(createSentNudgeStore);
  const isSent = useStore(store, state => state.value[userId] === partnerDate);

  function recordNudge(date: CalendarDate): void {
    const { value, setValue } = store.getState();
    runSave(() => setValue({ ...value, [userId]: date }));
  }

  const { mutate, isPending } = useExclusiveMutation({
    mutationFn: () => cloudFunctions.callFunction(sendNudgeContract, { toUserId: userId }),
    onSuccess: ({ date }) => {
      recordNudge(date);
      showToast({ message: t("partners.nudge.sentToast", { name }) });
    },
    onError: error => {
      const reason = EXPLAINED_REASONS.find(
        value => error instanceof CloudFunctionError && error.details.reason === value,
      );
      if (reason === "alreadyNudged") recordNudge(partnerDate);
      const fallbackKey = error instanceof ConnectionError ? "partners.needsConnection" : "common.unexpectedError";
      showToast({ message: reason ? t(`partners.nudge.errors.${reason}`, { name }) : t(fallbackKey), isError: true });
    },
  });
  return { isSent, isSending: isPending, sendNudge: () => mutate() };
}
