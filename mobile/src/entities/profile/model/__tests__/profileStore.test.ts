import { openStores } from "../../../../../test/createTestAccount";
import { createTestServices } from "../../../../../test/createTestServices";
import { createProfileStore, selectProfile } from "../profileStore";
import { selectUnits } from "../unitPreferences";

const BODY = { sex: "f", birthYear: 1997, heightCm: 165.1, activity: 2 };

function readVersion1Profile(unit) {
  const services = createTestServices();
  const record = JSON.stringify({ version: 1, value: [{ unit, ...BODY }] });
  services.storageProvider.openStorage("account-user-1").set("profile/current", record);
  return openStores(services).getStore(createProfileStore).getState();
}

test.each([
  ["kg", "cm"],
  ["lb", "ft"],
])("a version 1 profile in %s migrates to the units that it displayed", (weightUnit, heightUnit) => {
  const state = readVersion1Profile(weightUnit);
  expect(selectUnits(state)).toEqual({ weightUnit, heightUnit, foodUnit: "g", energyUnit: "kcal" });
});

test("a version 1 profile keeps its body fields", () => {
  expect(selectProfile(readVersion1Profile("lb"))).toMatchObject(BODY);
});
