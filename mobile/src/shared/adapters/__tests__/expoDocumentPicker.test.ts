import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";

import { expoDocumentPicker } from "../expoDocumentPicker";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

function pickFile(text) {
  const file = new File(Paths.cache, "copy.csv");
  file.write(text);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: file.uri, name: "weights.csv" }] });
  return expoDocumentPicker.pickDocument();
}

it("returns the name, and the size even if the provider reports none", async () => {
  expect(await pickFile("date,kg")).toMatchObject({ name: "weights.csv", byteCount: 7 });
});

it("reads a range of the file's bytes", async () => {
  const document = await pickFile("date,kg");
  expect(String.fromCharCode(...(await document.readBytes(2, 3)))).toBe("te,");
});

it("returns null when the user cancels", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await expoDocumentPicker.pickDocument()).toBeNull();
});
