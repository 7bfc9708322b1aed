import { useState } from "react";

import { useServices } from "./servicesContext";

/** Returns a random `requestId` that stays the same for every retry on the screen. */
export function useRequestId(): string {
  const { idGenerator } = useServices();
  const [requestId] = useState(() => idGenerator.createId());
  return requestId;
}
