import { createTestAccount } from "../../../../test/createTestAccount";
import { createFakeSyncServer } from "../../../../test/fakes/createFakeSyncDatabase";
import { createSyncServices, startSyncPhone } from "../../../../test/syncFixtures";

const phones = [];
afterEach(() => phones.splice(0).forEach(phone => phone.stopApp()));

/** `account` holds options of `createTestAccount`. Without it the phone is empty. */
export function startPhone(server, account?) {
  const services = createSyncServices(server);
  if (account) createTestAccount({ services, ...account });
  phones.push(startSyncPhone(services));
  return phones.at(-1);
}

/** Returns two phones that have synced `account`. */
export async function startSyncedPhones(account = {}) {
  const server = createFakeSyncServer();
  const first = startPhone(server, account);
  const second = startPhone(server);
  await first.setMode("on");
  await second.setMode("on");
  return { server, first, second };
}

/** Returns two phones that have synced `account` and then gone offline. The second one's time is an hour later. */
export async function startOfflinePhones(account = {}) {
  const { server, first, second } = await startSyncedPhones(account);
  await first.setOnline(false);
  await second.setOnline(false);
  first.services.clock.setTime("2027-01-07T13:00");
  second.services.clock.setTime("2027-01-07T14:00");
  return { server, first, second };
}

/** Connects and syncs each of `orderedPhones`, and then each again, so that all have every change. */
export async function syncInOrder(...orderedPhones) {
  for (const phone of [...orderedPhones, ...orderedPhones]) {
    await phone.setOnline(true);
    await phone.syncNow();
  }
}
