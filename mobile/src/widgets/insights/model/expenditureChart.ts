import type { DatedExpenditure } from "@/entities/expenditure";

const MAX_POINT_COUNT = 90;
/** Keeps a small change from filling the chart's height. */
const MIN_SPAN_KCAL = 300;
/** Leaves room for the dot and for the formula's label. */
const VERTICAL_INSET = 16;

interface ExpenditureGeometry {
  linePath: string;
  rangePath: string;
  formulaY: number;
  lastY: number;
}

/** `estimates` must hold two or more consecutive days. */
export function createExpenditureGeometry(
  estimates: readonly DatedExpenditure[],
  formulaKcal: number,
  { width, height }: { width: number; height: number },
): ExpenditureGeometry {
  const lastIndex = estimates.length - 1;
  const stride = Math.ceil(estimates.length / MAX_POINT_COUNT);
  const points = estimates
    .map((estimate, index) => ({ estimate, x: (index / lastIndex) * width }))
    .filter((_, index) => index % stride === 0 || index === lastIndex);

  const minKcal = Math.min(formulaKcal, ...points.map(({ estimate }) => estimate.lowKcal));
  const maxKcal = Math.max(formulaKcal, ...points.map(({ estimate }) => estimate.highKcal));
  const heightPerKcal = (height - 2 * VERTICAL_INSET) / Math.max(maxKcal - minKcal, MIN_SPAN_KCAL);
  const getY = (kcal: number): number => height / 2 - (kcal - (minKcal + maxKcal) / 2) * heightPerKcal;
  const listCoordinates = (key: "kcal" | "lowKcal" | "highKcal"): string[] =>
    points.map(({ estimate, x }) => `${x.toFixed(1)} ${getY(estimate[key]).toFixed(1)}`);

  return {
    linePath: `M${listCoordinates("kcal").join("L")}`,
    rangePath: `M${[...listCoordinates("highKcal"), ...listCoordinates("lowKcal").reverse()].join("L")}z`,
    formulaY: getY(formulaKcal),
    lastY: getY(estimates[lastIndex]?.kcal ?? formulaKcal),
  };
}
