import { createAccountStores } from "@/shared/account";
import { ConnectionError, type Services } from "@/shared/services";

import { getNudgeableDate } from "./nudgeableDate";
import { presentNudgeNotifications } from "./nudgeNotifications";
import { receiveNudges } from "./receivedNudges";

export const NUDGE_TASK_NAME = "fetch-nudges";

async function fetchNudges(services: Services): Promise<void> {
  const user = services.auth.getCurrentUser();
  if (user === null) return services.backgroundTasks.setTaskRegistered(NUDGE_TASK_NAME, false);
  const stores = createAccountStores(user.id, services);
  const date = getNudgeableDate(stores, services);
  if (date === null) return;
  const documents = await services.partnerDatabase.listNudges(user.id, date);
  await presentNudgeNotifications(services, await receiveNudges(stores, services, documents));
}

/** Must be called while the bundle loads. */
export function defineNudgeBackgroundTask(services: Services): void {
  services.backgroundTasks.defineTask(NUDGE_TASK_NAME, () =>
    fetchNudges(services).catch(error => {
      if (!(error instanceof ConnectionError)) services.crashReporter.reportError(error);
      throw error;
    }),
  );
}
