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
