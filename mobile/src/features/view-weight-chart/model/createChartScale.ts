import { MAINTAIN_MARGIN_KG } from "@/entities/weight";
import { type CalendarDate, countDaysBetween, toDayIndex } from "@/shared/lib/calendarDate";
import { roundTo } from "@/shared/lib/numbers";
import { convertFromKg, type DecimalWeightUnit, getDecimalWeightUnit, type WeightUnit } from "@/shared/lib/units";

import type { ChartSeries } from "./buildChartSeries";

/** The margin on every side of the data, which keeps dots and the cursor from being clipped. */
export const PLOT_INSET = 8;

const DECIMAL_AXIS_STEPS = { candidates: [1, 2, 5, 10, 20, 50, 100], maximum: 200 };
/** In pounds. Each step is a divisor or a multiple of a stone. */
const STONE_AXIS_STEPS = { candidates: [1, 2, 7, 14, 28, 70, 140], maximum: 280 };
const MAX_SECTION_COUNT = 6;
/** In the axis unit. It gives a flat series at least two sections. */
const MIN_AXIS_SPAN = 1.5;
/** Keeps both edges of the maintain range inside the axis. */
const MAINTAIN_AXIS_MARGIN_KG = MAINTAIN_MARGIN_KG + 0.1;

/** All values are in `unit`. */
interface WeightAxis {
  unit: DecimalWeightUnit;
  minimum: number;
  maximum: number;
  ticks: number[];
}

/** Maps dates and weights to points from the plot's top left corner. */
export interface ChartScale {
  width: number;
  height: number;
  unit: WeightUnit;
  axis: WeightAxis;
  dayWidth: number;
  getX: (date: CalendarDate) => number;
  getY: (weightKg: number) => number;
  getTickY: (tick: number) => number;
  getDayIndex: (x: number) => number;
}

function listPlottedWeightsKg({ dots, lines, planLines, currentPlan }: ChartSeries): number[] {
  const weightsKg = [dots, ...lines, ...planLines].flat().map(point => point.weightKg);
  if (currentPlan.goalType === "maintain") {
    weightsKg.push(
      currentPlan.goalWeightKg - MAINTAIN_AXIS_MARGIN_KG,
      currentPlan.goalWeightKg + MAINTAIN_AXIS_MARGIN_KG,
    );
  }
  return weightsKg.length > 0 ? weightsKg : [currentPlan.startWeightKg];
}

function fitWeightAxis(weightsKg: readonly number[], weightUnit: WeightUnit): WeightAxis {
  const unit = getDecimalWeightUnit(weightUnit);
  const lowest = roundTo(convertFromKg(Math.min(...weightsKg), unit), 2);
  const highest = roundTo(convertFromKg(Math.max(...weightsKg), unit), 2);
  const padding = Math.max(MIN_AXIS_SPAN - (highest - lowest), 0) / 2;
  const getMinimum = (step: number): number => Math.floor((lowest - padding) / step) * step;
  const getMaximum = (step: number): number => Math.ceil((highest + padding) / step) * step;
  const countSections = (step: number): number => (getMaximum(step) - getMinimum(step)) / step;

  const steps = weightUnit === "st" ? STONE_AXIS_STEPS : DECIMAL_AXIS_STEPS;
  const step = steps.candidates.find(candidate => countSections(candidate) <= MAX_SECTION_COUNT) ?? steps.maximum;
  const ticks = Array.from({ length: countSections(step) + 1 }, (_, index) => getMinimum(step) + index * step);
  return { unit, minimum: getMinimum(step), maximum: getMaximum(step), ticks };
}

export function createChartScale(series: ChartSeries, unit: WeightUnit, width: number, height: number): ChartScale {
  const axis = fitWeightAxis(listPlottedWeightsKg(series), unit);
  const startDayIndex = toDayIndex(series.startDate);
  const dayWidth = (width - 2 * PLOT_INSET) / countDaysBetween(series.startDate, series.endDate);
  const unitHeight = (height - 2 * PLOT_INSET) / (axis.maximum - axis.minimum);
  const getTickY = (tick: number): number => PLOT_INSET + (axis.maximum - tick) * unitHeight;
  return {
    width,
    height,
    unit,
    axis,
    dayWidth,
    getX: date => PLOT_INSET + (toDayIndex(date) - startDayIndex) * dayWidth,
    getY: weightKg => getTickY(convertFromKg(weightKg, axis.unit)),
    getTickY,
    getDayIndex: x => startDayIndex + (x - PLOT_INSET) / dayWidth,
  };
}
