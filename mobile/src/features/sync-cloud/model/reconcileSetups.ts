import { syncRecordDocumentSchema } from "@steadyplate/contracts/syncRecords";
import * as z from "zod";

import { createPlanStore, createProfileStore, type Profile, selectProfile } from "@/entities/profile";
import { getSyncState, updateReplica } from "@/entities/sync";
import {
  createTargetsStore,
  type GoalHistory,
  type GoalSource,
  hasGoalConflict,
  readGoalHistory,
  resolveGoalConflict,
} from "@/entities/targets";
import type { AccountStores } from "@/shared/account";
import type { SyncRecord } from "@/shared/services/syncDatabase";
import { type CollectionStore, createValueStore, type RecordStorage, type ValueStore } from "@/shared/storage";

import { applyRecords } from "./applyRecords";
import { decodeRecord } from "./recordFormat";
import { findCollection, openCollections, type SyncContext } from "./syncedCollections";

const SETUP_STORES = [createProfileStore, createPlanStore, createTargetsStore];

/** What onboarding creates. Two phones that were onboarded separately have one each. */
interface Setup extends GoalHistory {
  profile: Profile | null;
}

/** The cloud's setup records by id, which are not merged until the user has chosen a goal. */
export function createDeferredRecordStore(storage: RecordStorage): ValueStore<Record<string, SyncRecord>> {
  const schema = z.record(z.string(), syncRecordDocumentSchema.extend({ id: z.string() }));
  return createValueStore(storage, { key: "cloudSync/deferredRecords", schema, defaultValue: {} });
}

function readPhoneSetup(stores: AccountStores): Setup {
  return { ...readGoalHistory(stores), profile: selectProfile(stores.getStore(createProfileStore).getState()) };
}

export function hasOwnSetup(stores: AccountStores): boolean {
  const { profile, plans, targets } = readPhoneSetup(stores);
  return profile !== null && plans.length > 0 && targets.length > 0;
}

/** Returns whether the items of `kind` must be neither merged nor uploaded yet. */
export function isSetupDeferred(stores: AccountStores, kind: string): boolean {
  if (getSyncState(stores).replica?.setupStatus === "merged") return false;
  return findCollection(openCollections(stores, SETUP_STORES), kind) !== undefined;
}

export function deferSetupRecords(stores: AccountStores, records: SyncRecord[]): void {
  if (records.length === 0) return;
  const { value, setValue } = stores.getStore(createDeferredRecordStore).getState();
  setValue({ ...value, ...Object.fromEntries(records.map(record => [record.id, record])) });
}

function listDeferredItems<Item>(stores: AccountStores, store: CollectionStore<Item>): Item[] {
  const collection = store.getState();
  return Object.values(stores.getStore(createDeferredRecordStore).getState().value)
    .filter(({ kind }) => kind === collection.definition.name)
    .sort((first, second) => (first.id < second.id ? -1 : 1))
    .map(record => decodeRecord(collection, record))
    .flatMap(result => (typeof result === "string" ? [] : (result.version?.fields ?? [])))
    .map(fields => collection.definition.itemSchema.parse(fields));
}

export function readCloudSetup(stores: AccountStores): Setup {
  return {
    profile: listDeferredItems(stores, stores.getStore(createProfileStore))[0] ?? null,
    plans: listDeferredItems(stores, stores.getStore(createPlanStore)),
    targets: listDeferredItems(stores, stores.getStore(createTargetsStore)),
  };
}

function applyDeferredRecords(context: SyncContext): void {
  const { stores } = context;
  const { value: recordsById, setValue } = stores.getStore(createDeferredRecordStore).getState();
  stores.runTransaction(() => {
    applyRecords(context, openCollections(stores, SETUP_STORES), Object.values(recordsById));
    setValue({});
    updateReplica(stores, { setupStatus: "merged" });
  });
}

/** After a download, merges the cloud's setup, unless the user must first choose between two goals. */
export function compareSetups(context: SyncContext): void {
  const { stores } = context;
  if (getSyncState(stores).replica?.setupStatus === "merged") return;
  const hasConflict = hasGoalConflict(readPhoneSetup(stores), readCloudSetup(stores));
  if (hasConflict) updateReplica(stores, { setupStatus: "conflict" });
  else applyDeferredRecords(context);
}

/** Merges the setups and then saves the chosen one as the user's change, so that every phone adopts it. */
export function keepSetup(context: SyncContext, source: GoalSource): void {
  const { stores } = context;
  const [phone, cloud] = [readPhoneSetup(stores), readCloudSetup(stores)];
  const [chosenSetup, otherSetup] = source === "phone" ? [phone, cloud] : [cloud, phone];
  stores.runTransaction(() => {
    applyDeferredRecords(context);
    if (chosenSetup.profile) stores.getStore(createProfileStore).getState().saveItems([chosenSetup.profile]);
    resolveGoalConflict(stores, chosenSetup, otherSetup);
  });
}
