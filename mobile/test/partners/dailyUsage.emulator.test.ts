import { addDays, getIsoWeekStart, toCalendarDate } from "@/shared/lib/calendarDate";

import { retryListenerTests } from "../retryListenerTests";
import { connectPartnerClient, createClientGroup, waitUntil } from "./connectPartnerClient";

// The latest week whose Thursday has passed, because the rules accept only recent days.
const MONDAY = getIsoWeekStart(addDays(toCalendarDate(Date.now()), -4));
const THURSDAY = addDays(MONDAY, 3);
const TIME = `${THURSDAY}T07:00`;
const EARLIER_WEIGHTS = { [MONDAY]: 70, [addDays(MONDAY, 1)]: 70, [addDays(MONDAY, 2)]: 70 };
const BACKGROUND_RUN_COUNT = 4;

retryListenerTests();

/** Counts the documents that pass through the adapter. An empty result counts as one read, as it is billed. */
function createCountingDatabase(database) {
  const counts = { readCount: 0, writeCount: 0, loadingListenerCount: 0 };

  function createCountingObserver({ onValue, onError }) {
    let previousDocuments = null;
    counts.loadingListenerCount++;
    function countValue(value) {
      const documents = [value].flat().map(document => JSON.stringify(document));
      if (previousDocuments === null) {
        counts.loadingListenerCount--;
        counts.readCount += Math.max(documents.length, 1);
      } else {
        counts.readCount += documents.filter(document => !previousDocuments.includes(document)).length;
      }
      previousDocuments = documents;
      onValue(value);
    }
    return { onValue: countValue, onError };
  }

  function callMethod(methodName, parameters) {
    if (methodName.startsWith("subscribe")) {
      return database[methodName](...parameters.slice(0, -1), createCountingObserver(parameters.at(-1)));
    }
    return database[methodName](...parameters).then(result => {
      if (/^(get|list)/.test(methodName)) counts.readCount += Math.max([result].flat().length, 1);
      else counts.writeCount++;
      return result;
    });
  }

  async function measureUsage(runStep) {
    Object.assign(counts, { readCount: 0, writeCount: 0 });
    await runStep();
    await waitUntil(() => counts.loadingListenerCount === 0);
    return { readCount: counts.readCount, writeCount: counts.writeCount };
  }

  const methods = Object.keys(database).map(name => [name, (...parameters) => callMethod(name, parameters)]);
  return { ...Object.fromEntries(methods), measureUsage };
}

// docs/partners.md quotes these counts.
test("a Thursday in a pair and a group of five costs the documented reads and writes", async () => {
  const connectMember = (name, weights) =>
    connectPartnerClient(name, { time: TIME, weights: { ...EARLIER_WEIGHTS, ...weights } });
  const [sam, ...dueMembers] = await Promise.all(["Sam", "Priya", "Tomás"].map(name => connectMember(name)));
  const [maya, ...checkedInMembers] = await Promise.all(
    ["Maya", "Jonas", "Aiko"].map(name => connectMember(name, { [THURSDAY]: 70 })),
  );
  const { groupId: pairId } = await createClientGroup([sam, maya]);
  const { groupId: clubId } = await createClientGroup([sam, ...dueMembers, ...checkedInMembers]);
  sam.setWeightAccess(pairId, maya, true);
  maya.setWeightAccess(pairId, sam, true);
  await waitUntil(() => sam.shownWeights[maya.userId]);
  await sam.waitForQueueLength(0);
  sam.closeApp();
  sam.services.partnerDatabase = createCountingDatabase(sam.services.partnerDatabase);
  const { measureUsage } = sam.services.partnerDatabase;

  expect({
    backgroundRuns: await measureUsage(async () => {
      for (let runIndex = 0; runIndex < BACKGROUND_RUN_COUNT; runIndex++)
        await sam.services.backgroundTasks.runRegisteredTasks();
    }),
    firstLaunch: await measureUsage(sam.launchApp),
    weighIn: await measureUsage(() => {
      sam.saveWeight(69.8);
      return sam.waitForQueueLength(0);
    }),
    partnersTab: await measureUsage(() => [pairId, clubId].forEach(sam.openGroup)),
    laterLaunch: await measureUsage(() => {
      sam.closeApp();
      sam.launchApp();
    }),
    laterBackgroundRun: await measureUsage(sam.services.backgroundTasks.runRegisteredTasks),
  }).toEqual({
    backgroundRuns: { readCount: 4, writeCount: 0 },
    firstLaunch: { readCount: 3, writeCount: 0 },
    weighIn: { readCount: 2, writeCount: 3 },
    partnersTab: { readCount: 34, writeCount: 0 },
    laterLaunch: { readCount: 2, writeCount: 0 },
    laterBackgroundRun: { readCount: 0, writeCount: 0 },
  });
});
