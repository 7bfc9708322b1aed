import { type ReactNode, useEffect, useState } from "react";

import { AccountContext, createAccountStores } from "@/shared/account";
import { useServices } from "@/shared/services";

import { startAccountTasks } from "../startAccountTasks";
import { QueryProvider } from "./QueryProvider";

/** Must be keyed by `userId`, so that no state outlives its account. */
export function AccountProvider({ userId, children }: { userId: string; children: ReactNode }): ReactNode {
  const services = useServices();
  const [stores] = useState(() => createAccountStores(userId, services));
  useEffect(() => startAccountTasks(stores, services), [stores, services]);
  return (
    <AccountContext value={stores}>
      <QueryProvider>{children}</QueryProvider>
    </AccountContext>
  );
}
