import { act, screen } from "@testing-library/react-native";

import { createTestAccount } from "../../../../test/createTestAccount";
import { saveTestPhotos } from "../../../../test/progressPhotos";
import {
  advanceTimers,
  doublePressControl,
  pressControl,
  resumeFromBackground,
  selectSegment,
} from "../../../../test/renderApp";
import { listMountedImages, renderUnlocked, selectDate } from "./photoScreenHelpers";

const DATES = ["2026-10-05", "2026-11-02", "2026-12-01", "2027-01-04"];

function renderTimelapse(options = {}) {
  const weights = Object.fromEntries(DATES.map((date, index) => [date, 73 - index]));
  return renderUnlocked("/vault/timelapse", DATES, { weights, ...options });
}

function getEncoderProps() {
  return screen.getByTestId("video-encoder").props;
}

async function exportVideo() {
  await pressControl("Export video");
  await act(async () => {
    await getEncoderProps().writeChunk(btoa("first,"));
    await getEncoderProps().writeChunk(btoa("second"));
    getEncoderProps().onFinish("completed");
  });
}

describe("playback", () => {
  it("advances at the selected speed and stops on the last photo", async () => {
    await renderTimelapse();
    await selectSegment("Slow");
    await pressControl("Play");
    await advanceTimers(499);
    expect(screen.getByText("5 Oct 2026 · 73.0 kg")).toBeOnTheScreen();
    for (const caption of ["2 Nov 2026 · 72.0 kg", "1 Dec 2026 · 71.0 kg", "4 Jan 2027 · 70.0 kg"]) {
      await advanceTimers(500);
      expect(screen.getByText(caption)).toBeOnTheScreen();
    }
    expect(screen.getByRole("button", { name: "Play" })).toBeOnTheScreen();
  });

  it("pauses", async () => {
    await renderTimelapse();
    await pressControl("Play");
    await pressControl("Pause");
    await advanceTimers(1000);
    expect(screen.getByText("5 Oct 2026 · 73.0 kg")).toBeOnTheScreen();
  });

  it("mounts only the current and the next photo", async () => {
    await renderTimelapse();
    expect(listMountedImages()).toHaveLength(2);
  });

  it("has no export when the range has too few photos", async () => {
    await renderTimelapse();
    await selectDate(/^To:/, "2026-01-01");
    expect(screen.queryByRole("button", { name: "Export video" })).toBeNull();
  });

  it("offers all dates when the range has too few photos", async () => {
    await renderTimelapse();
    await selectDate(/^To:/, "2026-01-01");
    await pressControl("Use all dates");
    expect(screen.getByText("4 photos · 0.8 s")).toBeOnTheScreen();
  });

  it.each([
    ["From", ["2025-03-03", "2025-04-07"]],
    ["To", ["2027-01-05", "2027-01-06"]],
  ])("does not reverse the range when %s lies beyond the next pose's photos", async (chipName, sideDates) => {
    const account = createTestAccount();
    await saveTestPhotos(account, sideDates, { pose: "side" });
    await renderTimelapse({ services: account.services });
    await selectDate(new RegExp(`^${chipName}:`), "2026-11-02");
    await selectSegment("Side");
    expect(screen.getAllByRole("button", { name: /^(From|To): 2 Nov 2026/ })).toHaveLength(2);
  });

  it("asks for photos of a pose that has none", async () => {
    await renderTimelapse();
    await selectSegment("Side");
    expect(screen.getByText("A timelapse starts with two photos")).toBeOnTheScreen();
  });
});

describe("export", () => {
  it("gives the encoder the photos in the range, with their alignment and the speed", async () => {
    await renderTimelapse({ alignment: { offsetX: 0.1, rotationDeg: 4 } });
    await selectDate(/^From:/, "2026-11-02");
    await selectDate(/^To:/, "2026-12-01");
    await selectSegment("Fast");
    await pressControl("Export video");
    expect(getEncoderProps()).toMatchObject({ frameCount: 2, framesPerSecond: 10 });
    expect(await act(() => getEncoderProps().readFrame(0))).toEqual({
      uri: "data:image/jpeg;base64,front-2026-11-02",
      aspectRatio: 0.75,
      alignment: { offsetX: 0.1, offsetY: 0, scale: 1, rotationDeg: 4 },
    });
  });

  it("shows the progress", async () => {
    await renderTimelapse();
    await pressControl("Export video");
    await act(() => getEncoderProps().readFrame(2));
    expect(screen.getByRole("progressbar", { name: "Making your video" })).toHaveAccessibilityValue({ now: 50 });
  });

  it("plays the finished file", async () => {
    const services = await renderTimelapse();
    await exportVideo();
    expect(services.temporaryFiles.files.get(screen.getByTestId("video-player").props.uri)).toBe("first,second");
  });

  it("shares the finished file as one MP4, even with a double tap", async () => {
    const services = await renderTimelapse();
    await exportVideo();
    await doublePressControl("Share or save video");
    expect(services.fileSharing.sharedFiles).toEqual([
      { fileName: "steadyplate-front-timelapse.mp4", mimeType: "video/mp4", contents: "first,second" },
    ]);
  });

  async function exportVideoAndResume() {
    const services = await renderTimelapse();
    await exportVideo();
    await resumeFromBackground(services);
    return services;
  }

  it("hides but keeps the video when Android's share sheet locks the vault", async () => {
    const services = await exportVideoAndResume();
    expect(screen.queryByTestId("video-player")).toBeNull();
    expect(services.temporaryFiles.files.size).toBe(1);
  });

  it("shows the video again after unlocking", async () => {
    await exportVideoAndResume();
    await pressControl("Unlock photos");
    expect(screen.getByTestId("video-player")).toBeOnTheScreen();
  });

  it("deletes the video when its screen is left", async () => {
    const services = await renderTimelapse();
    await exportVideo();
    await pressControl("Back");
    expect(services.temporaryFiles.files.size).toBe(0);
  });

  it("stops the encoder and deletes the partial file on cancellation", async () => {
    const services = await renderTimelapse();
    await pressControl("Export video");
    await pressControl("Cancel");
    expect(screen.queryByTestId("video-encoder")).toBeNull();
    expect(services.temporaryFiles.files.size).toBe(0);
  });

  it("stops in the background and says so", async () => {
    const services = await renderTimelapse();
    await pressControl("Export video");
    await resumeFromBackground(services);
    await pressControl("Unlock photos");
    expect(screen.getByRole("alert")).toHaveTextContent(/stopped when you left/);
  });

  it.each([
    ["unsupported", /can’t make videos yet/],
    ["failed", /couldn’t be made/],
  ])("explains the encoder result %s", async (result, expectedMessage) => {
    await renderTimelapse();
    await pressControl("Export video");
    await act(async () => getEncoderProps().onFinish(result));
    expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
  });

  it("explains an unreadable photo, although the encoder then reports a failure too", async () => {
    const services = await renderTimelapse();
    services.photoStore.getPhoto = () => Promise.reject(new Error("ENOENT"));
    await pressControl("Export video");
    const { readFrame, onFinish } = getEncoderProps();
    await act(() => readFrame(0).catch(() => onFinish("failed")));
    expect(screen.getByRole("alert")).toHaveTextContent(/5 October 2026 couldn’t be opened/);
  });

  it("explains a full disk", async () => {
    const services = await renderTimelapse();
    services.temporaryFiles.remainingWriteCount = 0;
    await pressControl("Export video");
    expect(screen.getByRole("alert")).toHaveTextContent(/free space/);
  });
});
