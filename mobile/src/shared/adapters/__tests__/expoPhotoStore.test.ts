import { File, Paths } from "expo-file-system";

import { expoPhotoStore } from "../expoPhotoStore";

// jest-expo backs expo-file-system with that package's own in-memory file system.
const source = new File(Paths.cache, "source.jpg");

beforeEach(async () => {
  for (const entry of Paths.document.list()) entry.delete();
  source.write("pixels");
  await expoPhotoStore.putPhoto("user-1", "a.jpg", source.uri);
});

it("keeps a photo in the account's directory under the document directory", () => {
  const uri = expoPhotoStore.getPhotoUri("user-1", "a.jpg");
  expect(uri).toBe(`${Paths.document.uri}progress-photos/user-1/a.jpg`);
  expect(new File(uri).textSync()).toBe("pixels");
});

it("keeps the source file, so that a failed save can be retried", () => {
  expect(source.exists).toBe(true);
});

it("reports whether a photo's file exists", () => {
  expect(["a.jpg", "b.jpg"].map(localPath => expoPhotoStore.hasPhoto("user-1", localPath))).toEqual([true, false]);
});

it("reads a photo as base64", async () => {
  expect(await expoPhotoStore.getPhoto("user-1", "a.jpg")).toBe(btoa("pixels"));
});

it("reads a photo as bytes", async () => {
  expect(String.fromCharCode(...(await expoPhotoStore.getPhotoBytes("user-1", "a.jpg")))).toBe("pixels");
});

it("lists only the account's own photos", async () => {
  await expoPhotoStore.putPhoto("user-1", "b.jpg", source.uri);
  expect(await expoPhotoStore.listPhotos("user-1")).toEqual(["a.jpg", "b.jpg"]);
  expect(await expoPhotoStore.listPhotos("user-2")).toEqual([]);
});

it("deletes a photo idempotently", async () => {
  await expoPhotoStore.deletePhoto("user-1", "a.jpg");
  await expoPhotoStore.deletePhoto("user-1", "a.jpg");
  expect(await expoPhotoStore.listPhotos("user-1")).toEqual([]);
});

it("rejects when the copy fails", async () => {
  await expect(expoPhotoStore.putPhoto("user-1", "b.jpg", `${Paths.cache.uri}missing.jpg`)).rejects.toThrow();
});
