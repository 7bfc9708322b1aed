import { useEffect, useEffectEvent } from "react";

import { useAccountStores } from "../account";
import { t } from "../i18n";
import { useServices } from "../services";
import { trySetValue } from "../storage";
import { createFormDraftStore, type FormDraft, isDraftExpired } from "../storage/formDraftStore";
import { showToast } from "./toast";

interface FormDraftOptions<Values> {
  /** Unique in the app, and constant while the form is mounted. */
  formKey: string;
  defaultValues: Values;
  /** Must be serializable as JSON. */
  values: Values;
  /** Receives the fields that differed from `defaultValues`. */
  onRestore(changedValues: Partial<Values>): void;
  /** Returns false for a draft that belongs to another record, which then stays stored. */
  canRestore?(changedValues: Partial<Values>): boolean;
  /** Pass false when the form reports a restored draft itself. */
  hasToast?: boolean;
  /** Leaves the draft stored until it expires or `useDeleteFormDraft` deletes it. */
  isKeptOnUnmount?: boolean;
}

function pickChangedValues<Values extends object>(values: Values, defaultValues: Values): FormDraft["changedValues"] {
  const changedEntries = Object.entries(values).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(defaultValues[name as keyof Values]),
  );
  return Object.fromEntries(changedEntries);
}

/** Returns a function that deletes the draft of `formKey`, if there is one. */
export function useDeleteFormDraft(formKey: string): () => void {
  const { crashReporter } = useServices();
  const store = useAccountStores().getStore(createFormDraftStore);
  return () => {
    const { [formKey]: draft, ...otherDrafts } = store.getState().value;
    if (draft) trySetValue(store, otherDrafts, crashReporter);
  };
}

/**
 * Stores a form's changed fields while it is mounted. Unmounting, after a save or a discard, deletes them, so only a
 * restart leaves a draft. It is restored if the form mounts within a day with the same `defaultValues`.
 */
export function useFormDraft<Values extends object>(options: FormDraftOptions<Values>): void {
  const { formKey, defaultValues, values, onRestore, canRestore = () => true, hasToast = true } = options;
  const { clock, crashReporter } = useServices();
  const store = useAccountStores().getStore(createFormDraftStore);
  const defaultsJson = JSON.stringify(defaultValues);
  const changedValues = pickChangedValues(values, defaultValues);
  const changesJson = JSON.stringify(changedValues);
  const hasChanges = Object.keys(changedValues).length > 0;

  const restoreDraft = useEffectEvent(() => {
    const draft = store.getState().value[formKey];
    if (draft?.defaultsJson !== defaultsJson || isDraftExpired(draft, clock.getTimeMs())) return;
    const draftValues = draft.changedValues as Partial<Values>;
    if (!canRestore(draftValues)) return;
    onRestore(draftValues);
    if (hasToast) showToast({ message: t("common.draftRestored"), icon: "create-outline" });
  });
  const saveDraft = useEffectEvent(() => {
    const draft = { defaultsJson, changedValues, savedAt: clock.getTimeMs() };
    const validEntries = Object.entries(store.getState().value).filter(
      ([, other]) => !isDraftExpired(other, draft.savedAt),
    );
    trySetValue(store, { ...Object.fromEntries(validEntries), [formKey]: draft }, crashReporter);
  });
  const deleteDraft = useEffectEvent(useDeleteFormDraft(formKey));

  useEffect(() => restoreDraft(), []);
  useEffect(() => {
    if (hasChanges) saveDraft();
  }, [hasChanges, changesJson, defaultsJson]);
  useEffect(() => {
    if (hasChanges && !options.isKeptOnUnmount) return () => deleteDraft();
  }, [hasChanges, options.isKeptOnUnmount]);
}
