import path from "node:path";

import type { Page } from "@playwright/test";

const EXTRA_VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 430, height: 880 },
];

/** Runs in the page. Enlarges text as the phone's 200% setting does, and returns a function that restores it. */
function enlargeText() {
  const textSizes = [...document.querySelectorAll<HTMLElement>("[dir=auto], [dir=auto] span, input, textarea")]
    .filter(element => !element.closest("[role=tablist], [data-testid=dev-panel]"))
    .map(element => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontFamily, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
    })
    .filter(({ fontFamily, fontSize }) => !fontFamily.includes("ionicons") && fontSize <= 48);
  // An animation overrides the styles without changing the attributes that React manages.
  const animations = textSizes.map(({ element, fontSize, lineHeight }) => {
    const scale = fontSize >= 24 ? 1.4 : 2;
    const keyframe = {
      fontSize: `${fontSize * scale}px`,
      lineHeight: lineHeight ? `${lineHeight * scale}px` : "normal",
    };
    return element.animate(keyframe, { fill: "forwards" });
  });
  return () => animations.forEach(animation => animation.cancel());
}

/** Writes `screenshots/{name}.{dark,light,320,430,large-text}.png`, without the dev panel. */
export async function captureScreen(page: Page, name: string) {
  const defaultViewport = page.viewportSize();
  const panelHeight = (await page.getByTestId("dev-panel").boundingBox()).height;

  async function captureVariant(variantName, colorScheme, viewport) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    // Sheets and transitions animate from JavaScript, which Playwright cannot finish early.
    await page.waitForTimeout(600);
    await page.screenshot({
      path: path.resolve(__dirname, `../../screenshots/${name}.${variantName}.png`),
      clip: { x: 0, y: panelHeight, width: viewport.width, height: viewport.height - panelHeight },
    });
  }

  await captureVariant("light", "light", defaultViewport);
  for (const viewport of EXTRA_VIEWPORTS) await captureVariant(viewport.width, "dark", viewport);
  await page.setViewportSize(defaultViewport);
  const restoreTextHandle = await page.evaluateHandle(enlargeText);
  await captureVariant("large-text", "dark", defaultViewport);
  await restoreTextHandle.evaluate(restoreText => restoreText());
  await captureVariant("dark", "dark", defaultViewport);
}
