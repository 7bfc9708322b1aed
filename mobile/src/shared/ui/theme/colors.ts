import { palette } from "./palette";

const commonRoles = {
  accent: palette.orange500,
  onAccent: palette.gray900,
  positiveBanner: palette.green950,
  positiveBannerAccent: palette.green300,
  negativeBanner: palette.red900,
  negativeBannerAccent: palette.red200,
  /** Text on banners, cameras and photos. */
  onDark: palette.gray50,
  cameraBackground: palette.black,
  scrim: "rgba(0, 0, 0, 0.6)",
};

const darkRoles = {
  ...commonRoles,
  page: palette.black,
  surface: palette.gray900,
  raised: palette.gray800,
  text: palette.gray50,
  secondaryText: palette.gray400,
  accentText: palette.orange500,
  error: palette.red400,
  success: palette.green300,
  warning: palette.amber400,
  warningSurface: palette.amber950,
  trend: palette.teal400,
  recentAverage: palette.blue400,
  protein: palette.blue400,
  carbs: palette.amber400,
  fat: palette.violet300,
};

export type Colors = typeof darkRoles;
export type ColorRole = keyof Colors;

const lightRoles: Colors = {
  ...commonRoles,
  page: palette.white,
  surface: palette.gray100,
  raised: palette.gray200,
  text: palette.gray900,
  secondaryText: palette.gray600,
  accentText: palette.orange700,
  error: palette.red700,
  success: palette.green700,
  warning: palette.amber800,
  warningSurface: palette.amber100,
  trend: palette.teal700,
  recentAverage: palette.blue700,
  protein: palette.blue700,
  carbs: palette.amber700,
  fat: palette.violet700,
};

export const colorsByScheme = { dark: darkRoles, light: lightRoles };
export type ColorScheme = keyof typeof colorsByScheme;
