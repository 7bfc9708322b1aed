import { useEffect, useEffectEvent, useState } from "react";

import type { Group } from "@/entities/group";
import { useServices } from "@/shared/services";
import { useDeleteFormDraft, useFormDraft } from "@/shared/ui";

function getFormKey(kind: Group["kind"]): string {
  return `createGroupRequest:${kind}`;
}

/** Returns a function that gives the same `requestId` to each attempt, also after a restart: its reply may be lost. */
export function useCreateRequestId(kind: Group["kind"]): () => string {
  const { idGenerator } = useServices();
  const [values, setValues] = useState<{ requestId?: string }>({});
  useFormDraft({ formKey: getFormKey(kind), defaultValues: {}, values, onRestore: setValues, hasToast: false });
  return () => {
    const requestId = values.requestId ?? idGenerator.createId();
    setValues({ requestId });
    return requestId;
  };
}

/** Deletes the stored `requestId` on mount, because a request made after seeing a group is not a retry. */
export function useDeleteCreateRequest(kind: Group["kind"]): void {
  const deleteDraft = useEffectEvent(useDeleteFormDraft(getFormKey(kind)));
  useEffect(() => deleteDraft(), []);
}
