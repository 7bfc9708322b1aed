import { createTestAccount, openStores } from "../../../../../test/createTestAccount";
import { readStoredPhotos, saveTestPhotos } from "../../../../../test/progressPhotos";
import { deleteAllPhotoFiles, deleteOrphanedPhotoFiles, deleteProgressPhotos } from "../photoFiles";
import { createProgressPhotoStore } from "../progressPhotoStore";

const DATE = "2027-01-04";

async function createAccountWithPhoto() {
  const account = createTestAccount();
  await saveTestPhotos(account, [DATE]);
  return { ...account, photo: readStoredPhotos(account.services)[0] };
}

async function expectOnlyPhoto(services, photo) {
  expect(readStoredPhotos(services)).toEqual([photo]);
  expect(await services.photoStore.listPhotos("user-1")).toEqual([photo.localPath, `thumbnail-${photo.localPath}`]);
  expect(services.temporaryFiles.files.size).toBe(0);
}

describe("saveProgressPhoto", () => {
  it("stores a relative path, the image and a thumbnail", async () => {
    const { services, photo } = await createAccountWithPhoto();
    expect(photo.localPath).toBe(`${photo.id}.jpg`);
    await expectOnlyPhoto(services, photo);
  });

  it("deletes the files of the photo that it replaces", async () => {
    const account = await createAccountWithPhoto();
    await saveTestPhotos(account, [DATE]);
    const [newPhoto] = readStoredPhotos(account.services);
    expect(newPhoto.id).not.toBe(account.photo.id);
    await expectOnlyPhoto(account.services, newPhoto);
  });

  it.each([0, 1, 2])("changes nothing when the disk fills after %d writes", async writeCount => {
    const account = await createAccountWithPhoto();
    account.services.temporaryFiles.remainingWriteCount = writeCount;
    await expect(saveTestPhotos(account, [DATE])).rejects.toThrow("ENOSPC");
    await expectOnlyPhoto(account.services, account.photo);
  });

  it("changes nothing when the record cannot be written", async () => {
    const account = await createAccountWithPhoto();
    const photoState = account.stores.getStore(createProgressPhotoStore).getState();
    photoState.subscribeBeforeWrite(() => {
      throw new Error("Storage is full");
    });
    await expect(saveTestPhotos(account, [DATE])).rejects.toThrow("Storage is full");
    await expectOnlyPhoto(account.services, account.photo);
  });
});

describe("deleteOrphanedPhotoFiles", () => {
  /** Starts replacing the photo, and stops after the first call of `methodName`, as a terminated process would. */
  async function interruptReplacement(methodName: string) {
    const account = await createAccountWithPhoto();
    const { services, stores } = account;
    await new Promise(resolve => {
      const callMethodAndSuspend = (...parameters) =>
        new Promise(() => services.photoStore[methodName](...parameters).then(resolve));
      const photoStore = { ...services.photoStore, [methodName]: callMethodAndSuspend };
      void saveTestPhotos({ stores, services: { ...services, photoStore } }, [DATE]);
    });
    return account;
  }

  function deleteAtNextStart(services) {
    return deleteOrphanedPhotoFiles(openStores(services), services.photoStore);
  }

  describe.each([
    ["a new photo whose record was never written", "putPhoto"],
    ["a replaced photo", "deletePhoto"],
  ])("%s", (_, methodName) => {
    it("leaves an orphaned file", async () => {
      const { services } = await interruptReplacement(methodName);
      expect(await services.photoStore.listPhotos("user-1")).toHaveLength(3);
    });

    it("has its files deleted at the next start", async () => {
      const { services } = await interruptReplacement(methodName);
      await deleteAtNextStart(services);
      const [{ localPath }] = readStoredPhotos(services);
      expect(await services.photoStore.listPhotos("user-1")).toEqual([localPath, `thumbnail-${localPath}`]);
    });
  });

  it.each([
    ["is truncated", text => text.slice(0, -5)],
    ["has a later format version", text => text.replace('"version":1', '"version":2')],
    ["has an invalid item", text => text.replace('"front"', '"top"')],
  ])("deletes no file, at any start, of a partition that %s", async (_, corruptText) => {
    const { services } = await interruptReplacement("deletePhoto");
    const storage = services.storageProvider.openStorage("account-user-1");
    storage.set("progressPhotos/2027-01", corruptText(storage.getString("progressPhotos/2027-01")));
    await deleteAtNextStart(services);
    await deleteAtNextStart(services);
    expect(await services.photoStore.listPhotos("user-1")).toHaveLength(3);
  });

  it("reads no photo records after a completed save", async () => {
    const { services } = await createAccountWithPhoto();
    const getString = jest.spyOn(services.storageProvider.openStorage("account-user-1"), "getString");
    await deleteAtNextStart(services);
    expect(getString.mock.calls).toEqual([["journal"], ["hasRedirects"], ["pendingPhotoFiles/all"]]);
  });
});

describe("deleteProgressPhotos", () => {
  it("keeps the record when its file cannot be deleted", async () => {
    const { services, stores, photo } = await createAccountWithPhoto();
    services.photoStore.deletePhoto = () => Promise.reject(new Error("EIO"));
    await expect(deleteProgressPhotos(stores, services.photoStore, [photo])).rejects.toThrow("EIO");
    await expectOnlyPhoto(services, photo);
  });
});

describe("deleteAllPhotoFiles", () => {
  it("deletes the files of one account only", async () => {
    const { photoStore } = (await createAccountWithPhoto()).services;
    await photoStore.putPhoto("user-1", "orphan.jpg", "source");
    await photoStore.putPhoto("user-2", "other.jpg", "source");
    await deleteAllPhotoFiles(photoStore, "user-1");
    expect(await photoStore.listPhotos("user-1")).toEqual([]);
    expect(await photoStore.listPhotos("user-2")).toEqual(["other.jpg"]);
  });
});
