import type { Page } from "@playwright/test";

import { expect, getButton, getText } from "./fixtures";
import { signUp } from "./signUp";

/** Creates a subscriber with a scan quota of its own and a target of 1,403 kcal. */
export async function signUpSubscriber(page: Page) {
  await signUp(page);
  await getButton(page, "Dev: Upgrade").click();
  await expect(getText(page, "kcal left")).toBeVisible();
}

export async function typeDescription(page: Page, description: string) {
  await getText(page, "Describe").click();
  await page.getByLabel("What did you eat?").fill(description);
}

/** Imports a drawn plate of 2400 × 1800 pixels from the library. */
export async function importPlatePhoto(page: Page) {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement("canvas"), { width: 2400, height: 1800 });
    const context = canvas.getContext("2d");
    const circles = [
      ["#7c5a3c", 1200, 900, 1600],
      ["#f4f1ea", 1200, 900, 640],
      ["#e2d8bd", 980, 720, 260],
      ["#c98b4a", 1460, 820, 230],
      ["#4c8a3f", 1150, 1220, 200],
    ];
    for (const [color, x, y, radius] of circles) {
      context.fillStyle = color;
      context.beginPath();
      context.arc(x, y, radius, 0, 2 * Math.PI);
      context.fill();
    }
    return canvas.toDataURL("image/jpeg");
  });
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, "Choose from library").click();
  const buffer = Buffer.from(dataUrl.split(",")[1], "base64");
  await (await fileChooser).setFiles({ name: "plate.jpg", mimeType: "image/jpeg", buffer });
  await expect(getButton(page, "Retake")).toBeVisible();
}
