import { palette } from "./palette";

const commonRoles = {
  estimatedTrend: palette.teal600,
  /** The fills are below 3:1 on a light background, so each needs a border in its nutrient's text colour. */
  proteinFill: palette.blue400,
  carbsFill: palette.amber400,
  fatFill: palette.violet300,
  fiberFill: palette.green300,
  positiveBanner: palette.green950,
  positiveBannerAccent: palette.green300,
  negativeBanner: palette.red900,
  negativeBannerAccent: palette.red200,
  /** Text on banners, cameras and photos. */
  onDark: palette.gray50,
  switchOffTrack: palette.gray500,
  cameraBackground: palette.black,
  scrim: "rgba(0, 0, 0, 0.6)",
};

const darkRoles = {
  ...commonRoles,
  page: palette.black,
  surface: palette.gray900,
  raised: palette.gray800,
  /** Rules and tracks that must also show on the page. */
  line: palette.gray800,
  shadow: "transparent",
  text: palette.gray50,
  secondaryText: palette.gray400,
  placeholder: palette.gray400,
  accent: palette.orange500,
  onAccent: palette.gray900,
  accentText: palette.orange500,
  error: palette.red400,
  success: palette.green300,
  warning: palette.amber400,
  warningSurface: palette.amber950,
  trend: palette.teal400,
  protein: palette.blue400,
  carbs: palette.amber400,
  fat: palette.violet300,
};

export type Colors = typeof darkRoles;
export type ColorRole = keyof Colors;

const lightRoles: Colors = {
  ...commonRoles,
  page: palette.gray100,
  surface: palette.white,
  raised: palette.gray200,
  line: palette.gray300,
  shadow: "rgba(30, 50, 100, 0.14)",
  text: palette.gray900,
  secondaryText: palette.gray600,
  placeholder: palette.gray550,
  accent: palette.orange700,
  onAccent: palette.white,
  accentText: palette.orange700,
  error: palette.red700,
  success: palette.green700,
  warning: palette.amber800,
  warningSurface: palette.amber100,
  trend: palette.teal700,
  protein: palette.blue600,
  carbs: palette.amber700,
  fat: palette.violet600,
};

export const colorsByScheme = { dark: darkRoles, light: lightRoles };
export type ColorScheme = keyof typeof colorsByScheme;
