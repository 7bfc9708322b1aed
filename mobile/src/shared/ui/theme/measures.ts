import type { TextStyle } from "react-native";

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { tile: 8, control: 12, card: 16, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

/** For headers and toasts, which do not scroll: larger text would take the height that the content needs. */
export const MAX_FIXED_FONT_SCALE = 1.5;

export const textStyles = {
  caption: { fontSize: 12, lineHeight: 16 },
  detail: { fontSize: 14, lineHeight: 20 },
  body: { fontSize: 16, lineHeight: 22 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: "600" },
  subtitle: { fontSize: 20, lineHeight: 26, fontWeight: "700" },
  title: { fontSize: 24, lineHeight: 30, fontWeight: "700" },
  largeTitle: { fontSize: 30, lineHeight: 36, fontWeight: "700" },
  figure: { fontSize: 36, lineHeight: 42, fontWeight: "700", fontVariant: ["tabular-nums"] },
  largeFigure: { fontSize: 48, lineHeight: 56, fontWeight: "700", fontVariant: ["tabular-nums"] },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof textStyles;
