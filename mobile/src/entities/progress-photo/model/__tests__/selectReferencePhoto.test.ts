import { createTestAccount, openStores } from "../../../../../test/createTestAccount";
import { saveTestPhotos } from "../../../../../test/progressPhotos";
import { createProgressPhotoStore, selectPhoto, selectReferencePhoto } from "../progressPhotoStore";

let services;
let state;

const findReference = photo => selectReferencePhoto(state, photo, () => true);

beforeEach(async () => {
  const account = createTestAccount();
  await saveTestPhotos(account, ["2026-08-10", "2026-11-02", "2026-11-20"]);
  await saveTestPhotos(account, ["2027-01-04"], { pose: "side" });
  services = account.services;
  state = openStores(services).getStore(createProgressPhotoStore).getState();
});

it.each([
  ["2027-01-07", "2026-11-20"],
  ["2026-11-20", "2026-11-20"],
  ["2026-11-01", "2026-08-10"],
  ["2026-08-01", "2026-08-10"],
  ["2025-01-01", "2026-08-10"],
])("aligns a new photo of %s with the photo of %s", (date, expectedDate) => {
  expect(findReference({ date, pose: "front" }).date).toBe(expectedDate);
});

it.each([
  ["2026-11-20", "2026-11-02"],
  ["2026-08-10", "2026-11-02"],
])("does not align the stored photo of %s with itself", (date, expectedDate) => {
  expect(findReference(selectPhoto(state, date, "front")).date).toBe(expectedDate);
});

it("returns null for a pose without photos", () => {
  expect(findReference({ date: "2027-01-07", pose: "back" })).toBeNull();
});

it("does not read the months before the result", () => {
  const getString = jest.spyOn(services.storageProvider.openStorage("account-user-1"), "getString");
  findReference({ date: "2027-01-07", pose: "side" });
  expect(getString).toHaveBeenCalledTimes(1);
});
