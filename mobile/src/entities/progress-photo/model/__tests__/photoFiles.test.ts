import { createTestAccount } from "../../../../../test/createTestAccount";
import { readStoredPhotos, saveTestPhotos } from "../../../../../test/progressPhotos";
import { deleteAllPhotoFiles, deleteProgressPhoto } from "../photoFiles";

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
    account.services.storageProvider.openStorage("account-user-1").set = () => {
      throw new Error("Storage is full");
    };
    await expect(saveTestPhotos(account, [DATE])).rejects.toThrow("Storage is full");
    await expectOnlyPhoto(account.services, account.photo);
  });
});

describe("deleteProgressPhoto", () => {
  it("keeps the record when its file cannot be deleted", async () => {
    const { services, stores, photo } = await createAccountWithPhoto();
    services.photoStore.deletePhoto = () => Promise.reject(new Error("EIO"));
    await expect(deleteProgressPhoto(stores, services.photoStore, photo)).rejects.toThrow("EIO");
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
