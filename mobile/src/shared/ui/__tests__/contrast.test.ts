import { colorsByScheme } from "../theme/colors";

const TEXT_ROLES = [
  "text",
  "secondaryText",
  "placeholder",
  "accentText",
  "error",
  "success",
  "warning",
  "trend",
  "protein",
  "carbs",
  "fat",
];

const FOREGROUNDS_BY_BACKGROUND = {
  page: TEXT_ROLES,
  surface: TEXT_ROLES,
  raised: ["text", "secondaryText", "placeholder", "error", "warning"],
  accent: ["onAccent"],
  warningSurface: ["warning"],
  positiveBanner: ["onDark", "positiveBannerAccent"],
  negativeBanner: ["onDark", "negativeBannerAccent"],
  cameraBackground: ["onDark"],
  onDark: ["cameraBackground"],
};
const TEXT_PAIRS = Object.entries(FOREGROUNDS_BY_BACKGROUND).flatMap(([background, foregrounds]) =>
  foregrounds.map(foreground => [foreground, background]),
);

function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test("a toast's action, which is dark in both schemes, meets WCAG AA", () => {
  const { accentText, raised } = colorsByScheme.dark;
  expect(calculateContrastRatio(accentText, raised)).toBeGreaterThanOrEqual(4.5);
});

describe.each(Object.entries(colorsByScheme))("the %s scheme", (_scheme, colors) => {
  test.each(TEXT_PAIRS)("%s text on %s meets WCAG AA", (foreground, background) => {
    expect(calculateContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test("the estimated trend line on the page meets WCAG AA", () => {
    expect(calculateContrastRatio(colors.estimatedTrend, colors.page)).toBeGreaterThanOrEqual(3);
  });

  test.each(["page", "surface", "raised", "cameraBackground"])("the accent fill on %s meets WCAG AA", background => {
    expect(calculateContrastRatio(colors.accent, colors[background])).toBeGreaterThanOrEqual(3);
  });

  test.each(TEXT_ROLES)("%s icons and bars on raised meet WCAG AA", foreground => {
    expect(calculateContrastRatio(colors[foreground], colors.raised)).toBeGreaterThanOrEqual(3);
  });
});
