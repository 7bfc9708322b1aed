import path from "node:path";

import type { Page } from "@playwright/test";

const SMALL_VIEWPORT = { width: 320, height: 568 };
const LARGE_VIEWPORT = { width: 430, height: 880 };
const LARGE_FONT_SCALE = 2;
const ANIMATION_DURATION_MS = 600;

/** Runs in the page. The app reads the root font size as its `fontScale` at the next resize. */
function setRootFontScale(fontScale: number) {
  document.documentElement.style.fontSize = `${fontScale * 100}%`;
}

/** Runs in the page. Scales text as a phone does, and returns a function that restores it. */
function scaleText(fontScale: number) {
  /** react-native-web omits both scaling props from the DOM, so they are read from the element's React ancestors. */
  function getTextScale(element: HTMLElement): number {
    const fiberKey = Object.keys(element).find(key => key.startsWith("__reactFiber"));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  const scaledTexts = [...document.querySelectorAll<HTMLElement>("[dir=auto], [dir=auto] span, input, textarea")]
    .filter(element => !element.closest("[data-testid=dev-panel]"))
    .map(element => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const scaleLength = length => (length === "normal" ? length : `${parseFloat(length) * getTextScale(element)}px`);
      return { element, keyframe: { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) } };
    });
  // An animation overrides the styles without changing the attributes that React manages.
  const animations = scaledTexts.map(({ element, keyframe }) => element.animate(keyframe, { fill: "forwards" }));
  return () => animations.forEach(animation => animation.cancel());
}

/** Sheets and transitions animate from JavaScript, which Playwright cannot finish early. */
async function waitForLayout(page: Page) {
  await page.evaluate(() => new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve))));
  await page.waitForTimeout(ANIMATION_DURATION_MS);
}

/** Applies 200% text and `viewport`, which must differ from the current one. Returns a function that resets the text. */
export async function applyLargeText(page: Page, viewport) {
  await page.evaluate(setRootFontScale, LARGE_FONT_SCALE);
  await page.setViewportSize(viewport);
  // The new `fontScale` can mount other elements, which must exist before their text is scaled.
  await waitForLayout(page);
  const restoreTextHandle = await page.evaluateHandle(scaleText, LARGE_FONT_SCALE);
  return async () => {
    await restoreTextHandle.evaluate(restoreText => restoreText());
    await page.evaluate(setRootFontScale, 1);
  };
}

/** Writes `screenshots/{name}.{dark,light,320,430,large-text}.png`, without the dev panel. */
export async function captureScreen(page: Page, name: string) {
  const defaultViewport = page.viewportSize();
  const panelHeight = (await page.getByTestId("dev-panel").boundingBox()).height;

  async function captureVariant(variantName, colorScheme, viewport) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await waitForLayout(page);
    await page.screenshot({
      path: path.resolve(__dirname, `../../screenshots/${name}.${variantName}.png`),
      clip: { x: 0, y: panelHeight, width: viewport.width, height: viewport.height - panelHeight },
    });
  }

  await captureVariant("light", "light", defaultViewport);
  await captureVariant(SMALL_VIEWPORT.width, "dark", SMALL_VIEWPORT);

  const resetText = await applyLargeText(page, defaultViewport);
  await captureVariant("large-text", "dark", defaultViewport);
  await resetText();

  await captureVariant(LARGE_VIEWPORT.width, "dark", LARGE_VIEWPORT);
  await captureVariant("dark", "dark", defaultViewport);
}
