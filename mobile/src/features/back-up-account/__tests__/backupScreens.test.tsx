import { fireEvent, screen } from "@testing-library/react-native";

import { createTestAccount } from "../../../../test/createTestAccount";
import { createTestServices } from "../../../../test/createTestServices";
import { readStoredPhotos, saveTestPhotos } from "../../../../test/progressPhotos";
import { advanceTimers, pressControl, renderApp, restartApp } from "../../../../test/renderApp";
import { readWeights } from "../../../../test/weighInActions";
import { backUpAccount } from "../model/__tests__/backupFixtures";

async function createAccountWithPhoto() {
  const account = createTestAccount({ isSubscriber: false, weights: { "2027-01-05": 70, "2027-01-06": 69 } });
  await saveTestPhotos(account, ["2027-01-05"]);
  return account;
}

/** Makes `service[methodName]` take one second. */
function delayMethod(service, methodName) {
  const method = service[methodName];
  service[methodName] = (...parameters) =>
    new Promise(resolve => setTimeout(resolve, 1000)).then(() => method(...parameters));
}

describe("creating a backup", () => {
  let services;
  beforeEach(async () => {
    ({ services } = await createAccountWithPhoto());
    await renderApp(services, "/settings");
    await pressControl("Back up to a file");
  });

  test("a free user unlocks the photos and shares one ZIP file", async () => {
    await pressControl("Create backup");
    expect(services.deviceAuth.promptCount).toBe(1);
    expect(services.fileSharing.sharedFiles).toEqual([
      {
        fileName: "steadyplate-backup-2027-01-07.zip",
        mimeType: "application/zip",
        contents: expect.stringContaining("photos/2027-01-05_front.jpg"),
      },
    ]);
  });

  test.each(["cancelled", "failed", "noDeviceLock"])("nothing is shared when the unlock ends as %s", async result => {
    services.deviceAuth.result = result;
    await pressControl("Create backup");
    expect(services.fileSharing.sharedFiles).toEqual([]);
  });

  test("a backup without photos needs no unlock", async () => {
    fireEvent(screen.getByLabelText("Include progress photos"), "valueChange", false);
    await pressControl("Create backup");
    expect([services.deviceAuth.promptCount, services.fileSharing.sharedFiles.length]).toEqual([0, 1]);
  });

  test("Cancel shares nothing and leaves no file", async () => {
    delayMethod(services.photoStore, "getPhotoBytes");
    await pressControl("Create backup");
    await pressControl("Cancel");
    await advanceTimers(2000);
    expect([services.fileSharing.sharedFiles, services.temporaryFiles.files.size]).toEqual([[], 0]);
  });

  test("a second tap while the share sheet opens does not share again", async () => {
    delayMethod(services.fileSharing, "shareFile");
    await pressControl("Create backup");
    await pressControl("Save or send");
    await advanceTimers(2000);
    expect(services.fileSharing.sharedFiles).toHaveLength(1);
  });

  test("a full disk is explained", async () => {
    services.temporaryFiles.remainingWriteCount = 3;
    await pressControl("Create backup");
    expect(screen.getByRole("alert")).toHaveTextContent(/free space/);
  });
});

describe("restoring a backup", () => {
  async function openBackup(services) {
    services.documentPicker.setFile((await backUpAccount(await createAccountWithPhoto())).toString("latin1"));
    await renderApp(services, "/restore-backup");
    await pressControl("Choose a file");
    return services;
  }

  test("a restore before onboarding leads to Today", async () => {
    await openBackup(createTestServices());
    await pressControl("Restore");
    await pressControl("Done");
    expect(screen.getByRole("button", { name: "Settings" })).toBeOnTheScreen();
  });

  test("after a restart during a restore, Today offers to finish it", async () => {
    const services = await openBackup(createTestServices());
    services.photoStore.putPhoto = () => new Promise(() => undefined);
    await pressControl("Restore");
    await restartApp(screen, services);
    expect(screen.getByRole("button", { name: "Finish the restore" })).toBeOnTheScreen();
  });

  test("after a complete restore, Today does not offer to finish it", async () => {
    await openBackup(createTestServices());
    for (const name of ["Restore", "Done"]) await pressControl(name);
    expect(screen.queryByRole("button", { name: "Finish the restore" })).toBeNull();
  });

  test("the preview restores nothing", async () => {
    const services = await openBackup(createTestServices());
    expect(screen.getByText("Progress photos")).toBeOnTheScreen();
    expect(readStoredPhotos(services)).toEqual([]);
  });

  async function openBackupAfterSecondOnboarding() {
    await openBackup(createTestAccount({ plan: { startDate: "2027-01-07", goalWeightKg: 60 } }).services);
  }

  test("after a second onboarding, the restore requires a choice of goal", async () => {
    await openBackupAfterSecondOnboarding();
    expect(screen.getByRole("button", { name: "Choose a goal first" })).toBeDisabled();
  });

  test("after a second onboarding, the chosen goal applies", async () => {
    await openBackupAfterSecondOnboarding();
    await pressControl("The backup’s goal", "radio");
    for (const name of ["Restore", "Done", "Settings"]) await pressControl(name);
    expect(screen.getByText("Lose to 65.0 kg")).toBeOnTheScreen();
  });

  test("another account's backup is pointed out", async () => {
    await openBackup(createTestServices({ userId: "user-2" }));
    expect(screen.getByText(/made with another account/)).toBeOnTheScreen();
  });

  test("a backup that adds nothing says so", async () => {
    await openBackup((await createAccountWithPhoto()).services);
    expect(screen.getByText("Nothing to restore")).toBeOnTheScreen();
  });

  test("a backup whose only news is a correction can replace this phone's version", async () => {
    const account = createTestAccount({ isSubscriber: false, weights: { "2027-01-05": 70, "2027-01-06": 96 } });
    await saveTestPhotos(account, ["2027-01-05"]);
    await openBackup(account.services);
    fireEvent(screen.getByLabelText("Use the backup’s versions"), "valueChange", true);
    await pressControl("Restore");
    expect(readWeights(account.services)).toEqual({ "2027-01-05": 70, "2027-01-06": 69 });
  });

  test("a restore that failed on a full disk can be continued", async () => {
    const services = await openBackup(createTestServices());
    services.temporaryFiles.remainingWriteCount = 0;
    await pressControl("Restore");
    services.temporaryFiles.remainingWriteCount = Infinity;
    await pressControl("Continue");
    expect(readStoredPhotos(services)).toHaveLength(1);
  });

  test("the picked copy is deleted when the screen closes", async () => {
    const services = await openBackup(createTestAccount().services);
    await pressControl("Back");
    expect(services.temporaryFiles.deletedUris).toEqual([(await services.documentPicker.pickDocument()).uri]);
  });

  test("a file that is not a backup is explained", async () => {
    const { services } = createTestAccount();
    services.documentPicker.setFile("date,weight");
    await renderApp(services, "/restore-backup");
    await pressControl("Choose a file");
    expect(screen.getByText(/isn’t a Steadyplate backup.*Nothing on this phone was changed/)).toBeOnTheScreen();
  });
});
