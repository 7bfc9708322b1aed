import { EMAIL_CODE_LIFETIME_MINUTES } from "@steadyplate/contracts/emailSignIn";
import { millisecondsInMinute } from "date-fns/constants";
import { useEffect, useState } from "react";
import * as z from "zod";

import { useServices } from "@/shared/services";
import { openDeviceStorage } from "@/shared/services/openDeviceStorage";
import { createValueStore, type RecordStorage, trySetValue, type ValueStore } from "@/shared/storage";

import type { SentCode } from "./useRequestCode";

const CODE_LIFETIME_MS = EMAIL_CODE_LIFETIME_MINUTES * millisecondsInMinute;

export function createSentCodeStore(storage: RecordStorage): ValueStore<SentCode | null> {
  const schema = z.object({ email: z.string(), requestId: z.string(), resendAllowedAt: z.number() }).nullable();
  return createValueStore(storage, { key: "sentCode", schema, defaultValue: null });
}

/**
 * Holds the pending code request across a restart, because the system can kill the app while the user reads the
 * email, and the code is valid only with its `requestId`. Unmounting deletes the request.
 */
export function useSentCode(): [SentCode | null, (sentCode: SentCode | null) => void] {
  const services = useServices();
  const { clock, crashReporter } = services;
  const [store] = useState(() => createSentCodeStore(openDeviceStorage(services)));
  const [sentCode, setSentCode] = useState(() => {
    const storedCode = store.getState().value;
    return storedCode && clock.getTimeMs() < storedCode.resendAllowedAt + CODE_LIFETIME_MS ? storedCode : null;
  });

  useEffect(() => {
    trySetValue(store, sentCode, crashReporter);
    return () => trySetValue(store, null, crashReporter);
  }, [store, sentCode, crashReporter]);

  return [sentCode, setSentCode];
}
