import { createContext, use, useSyncExternalStore } from "react";

import type { AuthUser } from "./auth";
import type { Services } from "./services";

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (services === null) throw new Error("useServices requires a ServicesContext provider");
  return services;
}

export function useCurrentUser(): AuthUser | null {
  const { auth } = useServices();
  return useSyncExternalStore(auth.subscribe, auth.getCurrentUser);
}

export function useIsOnline(): boolean {
  const { network } = useServices();
  return useSyncExternalStore(network.subscribe, network.isOnline);
}
