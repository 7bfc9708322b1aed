import type { Locator, Page } from "@playwright/test";

/** Returns a grey JPEG with a red square whose centre is at `markerX` and `markerY`. */
export async function createMarkerJpeg(page: Page, image: { width; height; markerX; markerY }) {
  const dataUrl = await page.evaluate(({ width, height, markerX, markerY }) => {
    const canvas = Object.assign(document.createElement("canvas"), { width, height });
    const context = canvas.getContext("2d");
    context.fillStyle = "grey";
    context.fillRect(0, 0, width, height);
    context.fillStyle = "red";
    context.fillRect(markerX - 40, markerY - 40, 80, 80);
    return canvas.toDataURL("image/jpeg");
  }, image);
  return Buffer.from(dataUrl.split(",")[1], "base64");
}

/**
 * Decodes a PNG, or the frame of an MP4 at `timeSeconds`.
 * Returns the centre of its red pixels, in the coordinates of a 720 by 960 frame.
 */
export function findMarker(page: Page, file: Buffer, timeSeconds?: number) {
  return page.evaluate(
    async ({ base64, timeSeconds }) => {
      const isVideo = timeSeconds !== undefined;
      const element = document.createElement(isVideo ? "video" : "img");
      await new Promise((resolve, reject) => {
        element.onerror = reject;
        element.onloadeddata = () => (element.currentTime = timeSeconds);
        element.addEventListener(isVideo ? "seeked" : "load", resolve);
        element.src = `data:${isVideo ? "video/mp4" : "image/png"};base64,${base64}`;
      });

      const [width, height] = [720, 960];
      const context = new OffscreenCanvas(width, height).getContext("2d");
      context.drawImage(element, 0, 0, width, height);
      const { data } = context.getImageData(0, 0, width, height);
      let [sumX, sumY, pixelCount] = [0, 0, 0];
      for (let index = 0; index < width * height; index += 1) {
        if (data[index * 4] < 190 || data[index * 4 + 1] > 70) continue;
        sumX += (index % width) + 0.5;
        sumY += Math.floor(index / width) + 0.5;
        pixelCount += 1;
      }
      return { x: sumX / pixelCount, y: sumY / pixelCount };
    },
    { base64: file.toString("base64"), timeSeconds },
  );
}

export async function findMarkerOnScreen(frame: Locator) {
  return findMarker(frame.page(), await frame.screenshot());
}
