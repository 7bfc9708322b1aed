import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

import { expoImages } from "../expoImages";

jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

describe("pickImage", () => {
  it.each([
    [{ DateTimeOriginal: "2026:03:29 23:59:10" }, "2026-03-29"],
    [{ DateTimeOriginal: "0000:00:00 00:00:00" }, null],
    [{}, null],
    [null, null],
  ])("reads the EXIF data %j as the date %s", async (exif, captureDate) => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: "file:///a.jpg", exif }] });
    expect(await expoImages.pickImage()).toEqual({ uri: "file:///a.jpg", captureDate });
    expect(launchImageLibraryAsync).toHaveBeenLastCalledWith({ mediaTypes: "images", exif: true });
  });

  it("resolves to null on cancellation", async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await expoImages.pickImage()).toBeNull();
  });
});

describe("encodeJpeg", () => {
  const OPTIONS = { maxSidePx: 1600, quality: 0.8 };

  function mockSourceImage(width: number, height: number) {
    const image = { width, height, release: jest.fn(), saveAsync: jest.fn(async () => ({ uri: "file:///b.jpg" })) };
    const context = { resize: jest.fn(), release: jest.fn(), renderAsync: async () => image };
    ImageManipulator.manipulate.mockReturnValue(context);
    return { context, image };
  }

  it.each([
    [4032, 3024, [[{ width: 1600 }]]],
    [3024, 4032, [[{ height: 1600 }]]],
    [600, 800, []],
  ])("limits only the longer side of a %d by %d image", async (width, height, expectedCalls) => {
    const { context } = mockSourceImage(width, height);
    await expoImages.encodeJpeg("file:///a.heic", OPTIONS);
    expect(context.resize.mock.calls).toEqual(expectedCalls);
  });

  it("re-encodes an image that needs no resizing, which drops its metadata", async () => {
    const { image } = mockSourceImage(600, 800);
    const result = await expoImages.encodeJpeg("file:///a.jpg", { ...OPTIONS, includeBase64: true });
    expect(result.uri).toBe("file:///b.jpg");
    expect(image.saveAsync).toHaveBeenCalledWith({ format: "jpeg", compress: 0.8, base64: true });
  });

  it("releases native memory when saving fails", async () => {
    const { context, image } = mockSourceImage(3024, 4032);
    image.saveAsync.mockRejectedValue(new Error("ENOSPC"));
    await expect(expoImages.encodeJpeg("file:///a.jpg", OPTIONS)).rejects.toThrow("ENOSPC");
    expect(image.release).toHaveBeenCalledTimes(2);
    expect(context.release).toHaveBeenCalledTimes(1);
  });
});
