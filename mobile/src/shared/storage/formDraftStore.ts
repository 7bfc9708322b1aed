import { millisecondsInDay } from "date-fns/constants";
import * as z from "zod";

import { createValueStore, type ValueStore } from "./createValueStore";
import type { RecordStorage } from "./recordStorage";

const formDraftSchema = z.object({
  /** The default values that `changedValues` apply to. */
  defaultsJson: z.string(),
  changedValues: z.record(z.string(), z.unknown()),
  savedAt: z.number(),
});
export type FormDraft = z.infer<typeof formDraftSchema>;

/** The unsaved input of open forms, by form key. */
export function createFormDraftStore(storage: RecordStorage): ValueStore<Record<string, FormDraft>> {
  return createValueStore(storage, {
    key: "formDrafts",
    schema: z.record(z.string(), formDraftSchema),
    defaultValue: {},
  });
}

export function isDraftExpired(draft: FormDraft, currentTimeMs: number): boolean {
  return currentTimeMs - draft.savedAt > millisecondsInDay;
}
