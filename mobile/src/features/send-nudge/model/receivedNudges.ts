import type { NudgeDocument } from "@steadyplate/contracts/nudges";
import { useCallback, useSyncExternalStore } from "react";
import * as z from "zod";

import { findMembership, listGroups } from "@/entities/group";
import { type AccountStores, useAccountStore, useAccountStores } from "@/shared/account";
import { t } from "@/shared/i18n";
import { type Services, useServices } from "@/shared/services";
import { createValueStore, type RecordStorage, type ValueStore } from "@/shared/storage";

import { getNudgeableDate, subscribeToNudgeableDate } from "./nudgeableDate";

const receivedNudgeSchema = z.object({ fromUserId: z.string(), senderName: z.string(), date: z.string() });
export type ReceivedNudge = z.infer<typeof receivedNudgeSchema>;

/** The nudges of the latest day that had any. Each has been announced. */
export function createReceivedNudgeStore(storage: RecordStorage): ValueStore<ReceivedNudge[]> {
  return createValueStore(storage, { key: "receivedNudges", schema: z.array(receivedNudgeSchema), defaultValue: [] });
}

/** The background task opens stores of its own, so the value in memory can be older than the stored one. */
function createStoredNudgeReader(storage: RecordStorage): () => ReceivedNudge[] {
  return () => createReceivedNudgeStore(storage).getState().value;
}

/** Returns today's nudges while they can still prompt a check-in. */
export function useReceivedNudges(): ReceivedNudge[] {
  const stores = useAccountStores();
  const services = useServices();
  const subscribe = useCallback(
    (listener: () => void) => subscribeToNudgeableDate(stores, services, listener),
    [stores, services],
  );
  const date = useSyncExternalStore(subscribe, () => getNudgeableDate(stores, services));
  return useAccountStore(createReceivedNudgeStore, state => state.value).filter(nudge => nudge.date === date);
}

/** Resolves to null when the sender is in none of the stored groups, such as one who joined while the app was closed. */
async function findSenderName(stores: AccountStores, services: Services, userId: string): Promise<string | null> {
  const group = listGroups(stores).find(({ memberIds }) => memberIds.includes(userId));
  if (group === undefined) return null;
  const membership =
    findMembership(group, userId) ?? (await services.partnerDatabase.getMembership({ groupId: group.id, userId }));
  return membership?.displayName ?? null;
}

/** Stores the current ones of `documents`, and returns those that neither the app nor the background task has seen. */
export async function receiveNudges(
  stores: AccountStores,
  services: Services,
  documents: NudgeDocument[],
): Promise<ReceivedNudge[]> {
  const namedNudges = await Promise.all(
    documents.map(async ({ fromUserId, date }) => ({
      fromUserId,
      date,
      senderName:
        (await findSenderName(stores, services, fromUserId).catch(() => null)) ?? t("partners.nudge.unknownSender"),
    })),
  );
  const date = getNudgeableDate(stores, services);
  if (date === null || services.auth.getCurrentUser()?.id !== stores.userId) return [];

  const readStoredNudges = stores.getStore(createStoredNudgeReader);
  const storedNudges = readStoredNudges().filter(nudge => nudge.date === date);
  const newNudges = namedNudges.filter(
    nudge => nudge.date === date && !storedNudges.some(({ fromUserId }) => fromUserId === nudge.fromUserId),
  );
  stores
    .getStore(createReceivedNudgeStore)
    .getState()
    .setValue([...storedNudges, ...newNudges]);
  return newNudges;
}

export function describeNudges(nudges: ReceivedNudge[]): string {
  const [name = "", secondName = ""] = nudges.map(nudge => nudge.senderName);
  if (nudges.length === 1) return t("partners.nudge.fromOne", { name });
  if (nudges.length === 2) return t("partners.nudge.fromTwo", { name, secondName });
  return t("partners.nudge.fromMany", { name, otherCount: nudges.length - 1 });
}
