import { createStore } from "zustand/vanilla";

import { combineUnsubscribes } from "@/shared/lib/subscriptions";
import { ConnectionError } from "@/shared/services";

import { createCallRecorder } from "./systemFakes";

/** Documents by Firestore path. Clients that share one instance see each other's writes. It applies no rules. */
export function createFakeDocuments() {
  const store = createStore(() => ({}));
  const getDocument = path => store.getState()[path] ?? null;
  const setDocument = (path, data) => store.setState({ [path]: data });
  return {
    subscribe: store.subscribe,
    getDocument,
    setDocument,
    updateDocument: (path, update) => setDocument(path, { ...getDocument(path), ...update }),
    listDocuments: collectionPath =>
      Object.entries(store.getState())
        .filter(([path, data]) => data !== null && path.replace(/\/[^/]+$/, "") === collectionPath)
        .map(([, data]) => data),
  };
}

/** `writes` records each attempt. `interceptWrite` can throw or delay, and `observers` holds the open listeners. */
export function createFakePartnerDatabase(network, documents = createFakeDocuments()) {
  const { getDocument, listDocuments } = documents;
  const getPath = (collectionName, { groupId, userId }) => `groups/${groupId}/${collectionName}/${userId}`;
  const listNudges = (toUserId, date) =>
    listDocuments("nudges").filter(nudge => nudge.toUserId === toUserId && nudge.date === date);

  function subscribeToValue(name, observer, readValue) {
    let previousJson;
    function emitValue() {
      const json = JSON.stringify(readValue());
      if (!database.observers.has(observer) || !network.isOnline() || json === previousJson) return;
      previousJson = json;
      observer.onValue(JSON.parse(json));
    }
    const scheduleEmit = () => void Promise.resolve().then(emitValue);
    database.observers.set(observer, name);
    scheduleEmit();
    return combineUnsubscribes(documents.subscribe(scheduleEmit), network.subscribe(scheduleEmit), () =>
      database.observers.delete(observer),
    );
  }

  async function requestValue(readValue) {
    if (!network.isOnline()) throw new ConnectionError("Firestore is unreachable");
    return readValue();
  }

  function writeDocument(path, data) {
    return requestValue(async () => {
      database.writes.push({ path, data });
      await database.interceptWrite?.(path, data);
      documents.setDocument(path, data);
    });
  }

  function updateMembership(member, update) {
    const path = getPath("memberships", member);
    return writeDocument(path, { ...getDocument(path), ...update });
  }

  const database = {
    writes: [],
    observers: new Map(),
    interceptWrite: null,
    subscribeToGroups: (userId, observer) =>
      subscribeToValue("groups", observer, () =>
        listDocuments("groups").filter(group => group.memberIds.includes(userId)),
      ),
    subscribeToMemberships: (groupId, observer) =>
      subscribeToValue("memberships", observer, () => listDocuments(`groups/${groupId}/memberships`)),
    subscribeToSharedDays: (groupId, startDate, observer) =>
      subscribeToValue("sharedDays", observer, () =>
        listDocuments(`groups/${groupId}/sharedDays`).filter(sharedDay => sharedDay.date >= startDate),
      ),
    subscribeToSharedWeight: (member, observer) =>
      subscribeToValue("sharedWeight", observer, () => getDocument(getPath("sharedWeights", member))),
    subscribeToNudges: (toUserId, date, observer) =>
      subscribeToValue("nudges", observer, () => listNudges(toUserId, date)),
    listNudges: (toUserId, date) => requestValue(() => listNudges(toUserId, date)),
    getMembership: member => requestValue(() => getDocument(getPath("memberships", member))),
    updateMembership,
    setWeightAccess: (member, viewerId, hasAccess, update) => {
      const otherIds = getDocument(getPath("memberships", member)).weightViewerIds.filter(id => id !== viewerId);
      return updateMembership(member, { ...update, weightViewerIds: hasAccess ? [...otherIds, viewerId] : otherIds });
    },
    writeSharedDay: (member, date, sharedDay) => writeDocument(`${getPath("sharedDays", member)}_${date}`, sharedDay),
    writeSharedWeight: (member, sharedWeight) => writeDocument(getPath("sharedWeights", member), sharedWeight),
  };
  return database;
}

function createFakeBackgroundTasks() {
  const definedTasks = new Map();
  const registeredNames = new Set();
  return {
    registeredNames,
    defineTask: (taskName, runTask) => void definedTasks.set(taskName, runTask),
    setTaskRegistered: async (taskName, isRegistered) =>
      void (isRegistered ? registeredNames.add(taskName) : registeredNames.delete(taskName)),
    runRegisteredTasks: () => Promise.all([...registeredNames].map(taskName => definedTasks.get(taskName)())),
  };
}

export function createFakePartnerServices(network) {
  return {
    backgroundTasks: createFakeBackgroundTasks(),
    partnerDatabase: createFakePartnerDatabase(network),
    textSharing: createCallRecorder("shareText"),
  };
}
