import type { Firestore } from "firebase/firestore";

import type { Unsubscribe } from "../../lib/subscriptions";
import type { RemoteServices } from "../../services/services";
import type { CrashReporter } from "../../services/system";
import { createPartnerDatabase } from "./createPartnerDatabase";
import { createSubscriptionSource } from "./createSubscriptionSource";
import { createSyncDatabase } from "./createSyncDatabase";

type FirestoreServices = Pick<RemoteServices, "partnerDatabase" | "subscriptionSource" | "syncDatabase">;
type MethodSelector<Inputs extends unknown[], Result> = (services: FirestoreServices) => (...inputs: Inputs) => Result;

/** Returns services whose methods first wait for `loadFirestore`, so that creating them does not evaluate the SDK. */
export function createFirestoreServices(
  loadFirestore: () => Promise<Firestore>,
  crashReporter: CrashReporter,
): FirestoreServices {
  async function loadServices(): Promise<FirestoreServices> {
    const firestore = await loadFirestore();
    return {
      partnerDatabase: createPartnerDatabase(firestore),
      subscriptionSource: createSubscriptionSource(firestore, crashReporter),
      syncDatabase: createSyncDatabase(firestore),
    };
  }

  function deferRequest<Inputs extends unknown[], Result>(
    selectMethod: MethodSelector<Inputs, Promise<Result>>,
  ): (...inputs: Inputs) => Promise<Result> {
    return async (...inputs) => selectMethod(await loadServices())(...inputs);
  }

  function deferListener<Inputs extends unknown[]>(
    selectMethod: MethodSelector<Inputs, Unsubscribe>,
  ): (...inputs: Inputs) => Unsubscribe {
    return (...inputs) => {
      let isCancelled = false;
      let unsubscribe: Unsubscribe | undefined;
      loadServices()
        .then(services => {
          if (!isCancelled) unsubscribe = selectMethod(services)(...inputs);
        })
        .catch(crashReporter.reportError);
      return () => {
        isCancelled = true;
        unsubscribe?.();
      };
    };
  }

  return {
    partnerDatabase: {
      subscribeToGroups: deferListener(({ partnerDatabase }) => partnerDatabase.subscribeToGroups),
      subscribeToMemberships: deferListener(({ partnerDatabase }) => partnerDatabase.subscribeToMemberships),
      subscribeToSharedDays: deferListener(({ partnerDatabase }) => partnerDatabase.subscribeToSharedDays),
      subscribeToSharedWeight: deferListener(({ partnerDatabase }) => partnerDatabase.subscribeToSharedWeight),
      subscribeToNudges: deferListener(({ partnerDatabase }) => partnerDatabase.subscribeToNudges),
      listNudges: deferRequest(({ partnerDatabase }) => partnerDatabase.listNudges),
      getMembership: deferRequest(({ partnerDatabase }) => partnerDatabase.getMembership),
      updateMembership: deferRequest(({ partnerDatabase }) => partnerDatabase.updateMembership),
      setWeightAccess: deferRequest(({ partnerDatabase }) => partnerDatabase.setWeightAccess),
      writeSharedDay: deferRequest(({ partnerDatabase }) => partnerDatabase.writeSharedDay),
      writeSharedWeight: deferRequest(({ partnerDatabase }) => partnerDatabase.writeSharedWeight),
    },
    subscriptionSource: { subscribe: deferListener(({ subscriptionSource }) => subscriptionSource.subscribe) },
    syncDatabase: {
      openRecords: userId => ({
        getHead: deferRequest(({ syncDatabase }) => syncDatabase.openRecords(userId).getHead),
        listRecords: deferRequest(({ syncDatabase }) => syncDatabase.openRecords(userId).listRecords),
        countRecords: deferRequest(({ syncDatabase }) => syncDatabase.openRecords(userId).countRecords),
        commitRecords: deferRequest(({ syncDatabase }) => syncDatabase.openRecords(userId).commitRecords),
      }),
    },
  };
}
