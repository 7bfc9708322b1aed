import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";

import { expect, getButton, getText, openTab, signInTestAccount, test } from "../support/fixtures";
import { createMarkerJpeg, findMarker, findMarkerOnScreen } from "../support/markerImages";

const PORTRAIT_IMAGE = { width: 1800, height: 2400, markerX: 450, markerY: 600 };
const PORTRAIT_MARKER = { x: 180, y: 240 };

const LANDSCAPE_IMAGE = { width: 1280, height: 960, markerX: 740, markerY: 280 };
const ALIGNMENT_CLICK_COUNTS = { "Zoom in": 10, "Rotate right": 15, "Move left": 8, "Move down": 5 };
// The marker starts at (100, -200) from the centre (360, 480). Scaling by 1.02^10 gives (121.9, -243.8),
// rotating by 15 degrees gives (180.8, -203.9), and each move is 7.2 pixels.
const ALIGNED_MARKER = { x: 360 + 180.8 - 8 * 7.2, y: 480 - 203.9 + 5 * 7.2 };

function calculateDistance(first, second) {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

async function importPhoto(page: Page, date: string, buffer: Buffer) {
  await page.goto(`/check-in?date=${date}`);
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, "Choose from library").click();
  await (await fileChooser).setFiles({ name: "photo.jpg", mimeType: "image/jpeg", buffer });
  await expect(getButton(page, "Retake")).toBeVisible();
  await expect(page.getByTestId("double-tap-guard")).toHaveCount(0);
}

async function savePhoto(page: Page) {
  await getButton(page, "Save front photo").click();
  await expect(getText(page, "Turn to your side")).toBeVisible();
}

async function importAlignedPhoto(page: Page, date: string) {
  await importPhoto(page, date, await createMarkerJpeg(page, LANDSCAPE_IMAGE));
  for (const [name, clickCount] of Object.entries(ALIGNMENT_CLICK_COUNTS)) {
    await getButton(page, name).click({ clickCount });
  }
  await savePhoto(page);
}

async function openUnlockedVault(page: Page, url: string) {
  await page.goto(url);
  await getButton(page, "Unlock photos").click();
}

async function expectMarkerOnScreen(page: Page, expectedMarker, tolerancePx: number) {
  const frame = page
    .getByRole("img", { name: /^Front photo/ })
    .or(getButton(page, /^Front photo/))
    .getByTestId("aligned-image");
  await expect
    .poll(async () => calculateDistance(await findMarkerOnScreen(frame), expectedMarker))
    .toBeLessThan(tolerancePx);
}

/** Decodes `video` again after a miss, because a busy Chromium can emit `seeked` before it has a frame to draw. */
async function expectMarkerInVideo(page: Page, video: Buffer, timeSeconds: number, expectedMarker) {
  await expect
    .poll(async () => calculateDistance(await findMarker(page, video, timeSeconds), expectedMarker))
    .toBeLessThan(2);
}

test("the timelapse is an H.264 MP4 of the right duration, with each photo's alignment", async ({ page }) => {
  await signInTestAccount(page, "Free user");
  await importPhoto(page, "2025-03-03", await createMarkerJpeg(page, PORTRAIT_IMAGE));
  await savePhoto(page);
  await importAlignedPhoto(page, "2025-03-10");

  await openUnlockedVault(page, "/vault/timelapse");
  await getText(page, "Slow").click();
  await getButton(page, "Export video").click();
  const download = page.waitForEvent("download");
  await getButton(page, "Share or save video").click();
  const video = await readFile(await (await download).path());

  expect(video.toString("latin1", 4, 8)).toBe("ftyp");
  expect(video.includes("avcC")).toBe(true);
  await expect
    .poll(() => page.locator("video").evaluate(player => [player.duration, player.videoWidth, player.videoHeight]))
    .toEqual([1, 720, 960]);
  await expectMarkerInVideo(page, video, 0.25, PORTRAIT_MARKER);
  await expectMarkerInVideo(page, video, 0.75, ALIGNED_MARKER);
});

test("the grid and the viewer place a photo as the video does", async ({ page }) => {
  await signInTestAccount(page, "Free user");
  await importAlignedPhoto(page, "2025-03-10");
  await page.setViewportSize({ width: 320, height: 568 });
  await openUnlockedVault(page, "/photos");
  // One point of a thumbnail is eight pixels of the video.
  await expectMarkerOnScreen(page, ALIGNED_MARKER, 8);
  await getButton(page, /^Front photo/).click();
  await expectMarkerOnScreen(page, ALIGNED_MARKER, 4);
});

test("a before-and-after image is shared as a JPEG with the proportions of its preview", async ({ page }) => {
  await signInTestAccount(page, "Subscriber");
  await openTab(page, "Photos");
  for (const name of ["Unlock photos", "Compare", "Share before and after"]) await getButton(page, name).click();
  const preview = await page.getByTestId("shared-image").boundingBox();
  const download = page.waitForEvent("download");
  await getButton(page, "Share or save image").click();
  const jpeg = await readFile(await (await download).path());

  const aspectRatio = await page.evaluate(async base64 => {
    const { width, height } = await createImageBitmap(await (await fetch(`data:image/jpeg;base64,${base64}`)).blob());
    return width / height;
  }, jpeg.toString("base64"));
  expect(jpeg.toString("hex", 0, 2)).toBe("ffd8");
  expect(aspectRatio).toBeCloseTo(preview.width / preview.height, 1);
});

test("two fingers drag, pinch and rotate at once", async ({ page }) => {
  await signInTestAccount(page, "Free user");
  await importPhoto(page, "2025-03-03", await createMarkerJpeg(page, PORTRAIT_IMAGE));
  const image = page.getByTestId("private-image");
  const startBox = await image.boundingBox();
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= 40; step += 1) {
    const [radius, angleRad] = [60 + step * 1.5, (step * Math.PI) / 180];
    const touchPoints = [-1, 1].map((direction, id) => ({
      id,
      x: startBox.x + startBox.width / 2 + step + direction * radius * Math.cos(angleRad),
      y: startBox.y + startBox.height / 2 + direction * radius * Math.sin(angleRad),
    }));
    await session.send("Input.dispatchTouchEvent", { type: step === 0 ? "touchStart" : "touchMove", touchPoints });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });

  const { a, b, e } = await image.evaluate(element =>
    new DOMMatrix(element.closest("[style*=transform]").style.transform).toJSON(),
  );
  // The fingers moved 40 points, doubled their distance and turned 40 degrees. Each gesture has an activation threshold.
  expect(e).toBeGreaterThan(25);
  expect(Math.hypot(a, b)).toBeGreaterThan(1.3);
  expect((Math.atan2(b, a) * 180) / Math.PI).toBeGreaterThan(25);
});

test("a stored photo has no metadata", async ({ page }) => {
  await signInTestAccount(page, "Free user");
  const jpeg = await createMarkerJpeg(page, LANDSCAPE_IMAGE);
  const metadata = Buffer.from("http://ns.adobe.com/xap/1.0/\0GPSLatitude");
  const app1Segment = Buffer.concat([Buffer.from([0xff, 0xe1, 0, metadata.length + 2]), metadata]);
  await importPhoto(page, "2025-03-03", Buffer.concat([jpeg.subarray(0, 2), app1Segment, jpeg.subarray(2)]));
  await savePhoto(page);

  await openUnlockedVault(page, "/vault/photo?pose=front&date=2025-03-03");
  const dataUrl = await page.locator("img[src^='data:image/jpeg']").getAttribute("src");
  expect(Buffer.from(dataUrl.split(",")[1], "base64").includes("GPSLatitude")).toBe(false);
});

test("the export explains a web view without a video encoder", async ({ page }) => {
  await page.addInitScript(() => delete window.VideoEncoder);
  await signInTestAccount(page, "Subscriber");
  await openTab(page, "Photos");
  await getButton(page, "Unlock photos").click();
  await getButton(page, "Timelapse").click();
  await getButton(page, "Export video").click();
  await expect(getText(page, /can’t make videos yet/)).toBeVisible();
});
