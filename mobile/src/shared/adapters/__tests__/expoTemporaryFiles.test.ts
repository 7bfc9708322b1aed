import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { expoFileSharing, expoTemporaryFiles } from "../expoTemporaryFiles";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => undefined) }));

function createCacheFile(path: string) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

describe("expoTemporaryFiles", () => {
  it("deletes a file idempotently", () => {
    const file = createCacheFile("Camera/a.jpg");
    expoTemporaryFiles.deleteFile(file.uri);
    expoTemporaryFiles.deleteFile(file.uri);
    expect(file.exists).toBe(false);
  });

  it.each(["Camera/a.jpg", "ImagePicker/a.jpg", "ImageManipulator/a.jpg", "DocumentPicker/a.csv", "A1B2.HEIC"])(
    "deletes the leftover %s",
    path => {
      const file = createCacheFile(path);
      expoTemporaryFiles.deleteLeftoverFiles();
      expect(file.exists).toBe(false);
    },
  );

  it("deletes a leftover export", () => {
    const uri = expoFileSharing.writeTextFile("weights.csv", "date");
    expoTemporaryFiles.deleteLeftoverFiles();
    expect(new File(uri).exists).toBe(false);
  });

  it.each(["ExponentAsset-1.ttf", "http-cache/a.jpg"])("keeps %s, which another module owns", path => {
    const file = createCacheFile(path);
    expoTemporaryFiles.deleteLeftoverFiles();
    expect(file.exists).toBe(true);
  });
});

describe("expoFileSharing", () => {
  it("writes text under the given name", () => {
    const file = new File(expoFileSharing.writeTextFile("weights.csv", "date,weight"));
    expect([file.name, file.textSync()]).toEqual(["weights.csv", "date,weight"]);
  });

  it("replaces an earlier file with the appended chunks", () => {
    expoFileSharing.writeTextFile("video.mp4", "earlier");
    const writer = expoFileSharing.createBinaryFile("video.mp4");
    writer.appendBase64(btoa("first,"));
    writer.appendBase64(btoa("last"));
    expect(new File(writer.getUri()).textSync()).toBe("first,last");
  });

  it("appends bytes in order", async () => {
    const writer = expoFileSharing.createBinaryFile("backup.zip");
    writer.appendBytes(Uint8Array.of(0, 255));
    writer.appendBytes(Uint8Array.of(128));
    expect([...(await new File(writer.getUri()).bytes())]).toEqual([0, 255, 128]);
  });

  it("opens the share sheet with the MIME type", async () => {
    await expoFileSharing.shareFile("file:///video.mp4", "video/mp4");
    expect(shareAsync).toHaveBeenCalledWith("file:///video.mp4", { mimeType: "video/mp4" });
  });
});
