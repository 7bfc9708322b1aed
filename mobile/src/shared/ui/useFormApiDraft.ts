import { type AnyFormApi, useStore } from "@tanstack/react-form";

import { useFormDraft } from "./useFormDraft";

/** Applies `useFormDraft` to a TanStack form. */
export function useFormApiDraft(formKey: string, form: AnyFormApi): void {
  useFormDraft<Record<string, unknown>>({
    formKey,
    defaultValues: form.options.defaultValues,
    values: useStore(form.store, state => state.values),
    onRestore: changedValues =>
      Object.entries(changedValues).forEach(([name, value]) => form.setFieldValue(name, value)),
  });
}
