import { createMembershipEditStore, startGroupListener } from "@/entities/group";
import { createWeighInStore } from "@/entities/weight";
import { combineUnsubscribes } from "@/shared/lib/subscriptions";

import { openStores } from "../../../../test/createTestAccount";
import { createPartnerAccount } from "../../../../test/partnerFixtures";
import { startWriteQueue } from "../model/startWriteQueue";
import { readQueue } from "../model/writeQueueStore";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

export function runPendingTasks(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Starts the tasks on stores that are read from storage, as a launch of the app does. */
export async function startClient(services, stores = openStores(services)) {
  const onRefusal = jest.fn();
  const stopTasks = combineUnsubscribes(
    startGroupListener(stores, services),
    startWriteQueue(stores, services, onRefusal),
  );
  await runPendingTasks();

  function saveItems(createStore, items) {
    stores.getStore(createStore).getState().saveItems(items);
    return runPendingTasks();
  }

  return {
    services,
    stores,
    onRefusal,
    stopTasks,
    database: services.partnerDatabase,
    countPendingWrites: () => readQueue(stores).items.length,
    listWrittenPaths: () => services.partnerDatabase.writes.map(write => write.path),
    setOnline: isOnline => {
      services.network.setOnline(isOnline);
      return runPendingTasks();
    },
    saveWeights: weights =>
      saveItems(
        createWeighInStore,
        Object.entries(weights).map(([date, weightKg]) => ({ date, weightKg, source: "manual", createdAt: 0 })),
      ),
    deleteWeight: date => {
      stores.getStore(createWeighInStore).getState().deleteItems([{ date }]);
      return runPendingTasks();
    },
    setWeightAccess: (viewerId, hasAccess) =>
      saveItems(createMembershipEditStore, [
        { kind: "weightAccess", groupId: "pair", joinedAt: 1, viewerId, viewerJoinedAt: 1, hasAccess },
      ]),
  };
}

/** Starts a client, and clears the record of the writes that its first launch made. */
export async function createClient(documents, accountOptions) {
  const client = await startClient(createPartnerAccount(documents, accountOptions).services);
  client.database.writes.length = 0;
  return client;
}

export function refuseWrites(client, pathPattern) {
  client.database.interceptWrite = path => {
    if (pathPattern.test(path)) throw new Error("permission-denied");
  };
}

/** Leaves the next write in flight until the returned function is called. */
export function delayNextWrite(client) {
  let resolveWrite;
  client.database.interceptWrite = () => {
    client.database.interceptWrite = null;
    return new Promise(resolve => (resolveWrite = resolve));
  };
  return () => {
    resolveWrite();
    return runPendingTasks();
  };
}
