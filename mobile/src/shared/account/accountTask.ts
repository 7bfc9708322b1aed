import type { Unsubscribe } from "../lib/subscriptions";
import { ConnectionError, type Services } from "../services";
import type { AccountStores } from "./createAccountStores";

/** Starts a side effect of user actions, such as reminder scheduling, that runs while an account is signed in. */
export type AccountTask = (stores: AccountStores, services: Services) => Unsubscribe;

interface TaskRunner {
  /** Requests a run after the current event. Requests made before the run starts are merged. */
  scheduleRun(): void;
  stop(): void;
}

/** Runs `run` one call at a time. Its failure is reported and never reaches the action that scheduled it. */
export function createTaskRunner(
  { crashReporter }: Pick<Services, "crashReporter">,
  run: (signal: AbortSignal) => Promise<void>,
): TaskRunner {
  const abortController = new AbortController();
  let lastRun = Promise.resolve();
  let isScheduled = false;

  async function runScheduledTask(): Promise<void> {
    isScheduled = false;
    if (abortController.signal.aborted) return;
    try {
      await run(abortController.signal);
    } catch (error) {
      if (!(error instanceof ConnectionError)) crashReporter.reportError(error);
    }
  }

  return {
    scheduleRun: () => {
      if (isScheduled) return;
      isScheduled = true;
      lastRun = lastRun.then(runScheduledTask);
    },
    stop: () => abortController.abort(),
  };
}
