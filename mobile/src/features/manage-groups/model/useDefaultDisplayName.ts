import { useState } from "react";

import { findMembership, listGroups } from "@/entities/group";
import { useAccountStores } from "@/shared/account";

/** Returns the name that the user had in their newest group when the form opened. */
export function useDefaultDisplayName(): string {
  const stores = useAccountStores();
  const [displayName] = useState(
    () =>
      listGroups(stores)
        .flatMap(group => findMembership(group, stores.userId) ?? [])
        .at(-1)?.displayName ?? "",
  );
  return displayName;
}
