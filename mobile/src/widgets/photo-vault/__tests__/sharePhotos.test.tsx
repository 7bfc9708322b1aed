import { fireEvent, screen } from "@testing-library/react-native";

import { doublePressControl, pressControl, resumeFromBackground } from "../../../../test/renderApp";
import { listShownDates, renderUnlocked } from "./photoScreenHelpers";

const DATES = ["2026-11-02", "2026-12-01", "2027-01-04"];
const ACCOUNT = { weights: { "2026-12-01": 72, "2027-01-04": 69.5 } };

async function openPhotoPreview() {
  const services = await renderUnlocked("/vault/photo?pose=front&date=2027-01-04", DATES, ACCOUNT);
  await pressControl("Share photo");
  return services;
}

async function openComparisonPreview() {
  const services = await renderUnlocked("/vault/compare", DATES, ACCOUNT);
  await pressControl("1 December 2026", "radio");
  await pressControl("Share before and after");
  return services;
}

test("the image of a comparison holds the selected pair", async () => {
  expect(listShownDates(await openComparisonPreview())).toEqual(["2026-12-01", "2027-01-04"]);
});

test("the image has no weight by default", async () => {
  await openPhotoPreview();
  expect(screen.getByTestId("shared-image")).toHaveTextContent("4 Jan 2027");
});

test("a switch adds the weights", async () => {
  await openComparisonPreview();
  fireEvent(screen.getByLabelText("Show weights"), "valueChange", true);
  expect(screen.getByTestId("shared-image")).toHaveTextContent("1 Dec 202672.0 kg4 Jan 202769.5 kg");
});

test("a double tap shares one JPEG", async () => {
  const services = await openPhotoPreview();
  await doublePressControl("Share or save image");
  expect(services.fileSharing.sharedFiles).toEqual([
    { fileName: "steadyplate-progress.jpg", mimeType: "image/jpeg", contents: "capture of shared-image" },
  ]);
});

test("the file remains when Android's share sheet locks the vault", async () => {
  const services = await openPhotoPreview();
  await pressControl("Share or save image");
  await resumeFromBackground(services);
  expect(services.temporaryFiles.files.size).toBe(1);
});

test("the file is deleted when the screen is left", async () => {
  const services = await openPhotoPreview();
  await pressControl("Share or save image");
  await pressControl("Back");
  expect(services.temporaryFiles.files.size).toBe(0);
});

test("a full disk is reported", async () => {
  const services = await openPhotoPreview();
  services.temporaryFiles.remainingWriteCount = 0;
  await pressControl("Share or save image");
  expect(screen.getByText(/image couldn’t be shared/)).toBeOnTheScreen();
});
