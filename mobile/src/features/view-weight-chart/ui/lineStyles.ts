import type { ColorRole } from "@/shared/ui";

export interface LineStyle {
  color: ColorRole;
  width: number;
  dashPattern?: number[];
}

export const LINE_STYLES = {
  trend: { color: "trend", width: 2.5 },
  estimate: { color: "estimatedTrend", width: 2.5 },
  plan: { color: "secondaryText", width: 1.5, dashPattern: [4, 4] },
} satisfies Record<string, LineStyle>;

export const MAINTAIN_RANGE_OPACITY = 0.14;
