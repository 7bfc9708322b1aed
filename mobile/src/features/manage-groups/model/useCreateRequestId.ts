import { useEffect, useEffectEvent, useState } from "react";

import { type Group, useGroups } from "@/entities/group";
import { CloudFunctionError, useServices } from "@/shared/services";
import { useDeleteFormDraft, useFormDraft } from "@/shared/ui";

function getFormKey(kind: Group["kind"]): string {
  return `createGroupRequest:${kind}`;
}

/**
 * Returns a function that gives the same `requestId` to each attempt, because a reply may be lost. The id outlives the
 * form and a restart. It is replaced if its group has other members, or was listed and the new `name` differs.
 */
export function useCreateRequestId(kind: Group["kind"], lastError: Error | null): (name: string) => string {
  const { idGenerator } = useServices();
  const [listedGroups] = useState(useGroups() ?? []);
  const [lastRequest, setLastRequest] = useState<{ requestId?: string; name?: string }>({});
  useFormDraft({
    formKey: getFormKey(kind),
    defaultValues: {},
    values: lastRequest,
    onRestore: setLastRequest,
    hasToast: false,
    isKeptOnUnmount: true,
  });
  const hasOtherMembers = lastError instanceof CloudFunctionError && lastError.status === "ALREADY_EXISTS";
  const wasListed = listedGroups.some(group => group.name === lastRequest.name);
  return name => {
    const isRetry = !hasOtherMembers && (!wasListed || name === lastRequest.name);
    const requestId = (isRetry && lastRequest.requestId) || idGenerator.createId();
    setLastRequest({ requestId, name });
    return requestId;
  };
}

/** Deletes the stored `requestId` on mount, because a request made after seeing a group is not a retry. */
export function useDeleteCreateRequest(kind: Group["kind"]): void {
  const deleteDraft = useEffectEvent(useDeleteFormDraft(getFormKey(kind)));
  useEffect(() => deleteDraft(), []);
}
