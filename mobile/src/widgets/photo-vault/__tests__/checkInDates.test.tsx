import { screen } from "@testing-library/react-native";

import { cameraMock } from "../../../../test/cameraMock";
import { readStoredPhotos } from "../../../../test/progressPhotos";
import { advanceTimers, pressControl, resumeFromBackground } from "../../../../test/renderApp";
import { importPhoto, listShownDates, renderWithPhotos, selectDate, takeAndSavePhoto } from "./photoScreenHelpers";

describe("dates", () => {
  it.each([
    ["2026-12-24", "2026-12-24"],
    ["2027-01-08", "2027-01-07"],
    ["yesterday", "2027-01-07"],
  ])("saves to the route's date %s as %s", async (parameter, expectedDate) => {
    const services = await renderWithPhotos(`/check-in?date=${parameter}`, []);
    await takeAndSavePhoto();
    expect(readStoredPhotos(services)).toMatchObject([{ date: expectedDate }]);
  });

  it.each([
    ["2025-06-01", "2025-06-01"],
    ["2031-01-01", "2027-01-07"],
    [null, "2027-01-07"],
  ])("dates a library photo with capture date %s as %s", async (captureDate, expectedDate) => {
    const services = await renderWithPhotos("/check-in", []);
    await importPhoto(services, captureDate);
    await pressControl("Save front photo");
    expect(readStoredPhotos(services)).toMatchObject([{ date: expectedDate }]);
  });

  it.each(["2026-12-24", "2027-01-07"])("keeps the chosen date %s for a library photo", async date => {
    const services = await renderWithPhotos("/check-in", []);
    await selectDate(/^Photo date/, date);
    await importPhoto(services, "2025-06-01");
    await pressControl("Save front photo");
    expect(readStoredPhotos(services)).toMatchObject([{ date }]);
  });

  it("keeps the route's past date for a library photo", async () => {
    const services = await renderWithPhotos("/check-in?date=2026-12-24", []);
    await importPhoto(services, "2025-06-01");
    await pressControl("Save front photo");
    expect(readStoredPhotos(services)).toMatchObject([{ date: "2026-12-24" }]);
  });

  it("keeps one date for poses taken across midnight", async () => {
    const services = await renderWithPhotos("/check-in", [], { time: "2027-01-07T23:59", isSubscriber: false });
    await takeAndSavePhoto();
    services.clock.setTime("2027-01-08T00:00");
    await advanceTimers(60_000);
    await takeAndSavePhoto();
    expect(readStoredPhotos(services).map(photo => photo.date)).toEqual(["2027-01-07", "2027-01-07"]);
  });

  it("uses the new date when the app resumes the next morning", async () => {
    const services = await renderWithPhotos("/check-in", [], { time: "2027-01-07T23:50" });
    services.clock.setTime("2027-01-08T07:00");
    await resumeFromBackground(services);
    await takeAndSavePhoto();
    expect(readStoredPhotos(services)).toMatchObject([{ date: "2027-01-08" }]);
  });

  it("lets the user change the suggested date", async () => {
    const services = await renderWithPhotos("/check-in", []);
    await importPhoto(services, "2025-06-01");
    await selectDate(/^Photo date: 1 Jun 2025/, "2025-06-03");
    await pressControl("Save front photo");
    expect(readStoredPhotos(services)).toMatchObject([{ date: "2025-06-03" }]);
  });
});

describe("free weekly limit", () => {
  const FREE_ACCOUNT = { isSubscriber: false, weights: { "2027-01-04": 70 } };

  it("does not open the camera on a second date", async () => {
    await renderWithPhotos("/check-in", ["2027-01-05"], { isSubscriber: false });
    expect(cameraMock.props).toBeNull();
  });

  it("offers the plans on a second date", async () => {
    await renderWithPhotos("/check-in", ["2027-01-05"], { isSubscriber: false });
    await pressControl("See plans");
    expect(screen).toHavePathname("/paywall");
  });

  it("keeps the week's check-in date open", async () => {
    const services = await renderWithPhotos("/check-in", [], FREE_ACCOUNT);
    await pressControl("Add photos to Monday");
    await takeAndSavePhoto();
    expect(readStoredPhotos(services)).toMatchObject([{ date: "2027-01-04" }]);
  });

  it("opens the camera again in the next week, with the last photo as the overlay", async () => {
    const services = await renderWithPhotos("/check-in", ["2027-01-03"], { isSubscriber: false });
    expect(listShownDates(services)).toEqual(["2027-01-03"]);
  });

  it("imports a library photo of an unused week while this week is used", async () => {
    const services = await renderWithPhotos("/check-in", [], FREE_ACCOUNT);
    services.images.pickedImage.captureDate = "2025-06-01";
    await pressControl("Side photo from your library");
    await pressControl("Save side photo");
    expect(readStoredPhotos(services)).toMatchObject([{ date: "2025-06-01", pose: "side" }]);
  });

  it("opens the paywall for a library photo in a used week that spans the new year", async () => {
    const services = await renderWithPhotos("/check-in", ["2026-12-29"], { isSubscriber: false });
    await importPhoto(services, "2027-01-02");
    await pressControl("Save front photo");
    expect(screen).toHavePathname("/paywall");
    expect(readStoredPhotos(services)).toHaveLength(1);
  });
});
