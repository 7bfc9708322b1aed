import { type ReactNode, useState } from "react";

import { usePlans, useWeightUnit } from "@/entities/profile";
import type { WeightProgress } from "@/entities/weight";
import { t } from "@/shared/i18n";
import { SegmentedPicker } from "@/shared/ui";

import { CHART_RANGES, type ChartRange, getInitialRange } from "../model/buildChartSeries";
import { useChartSeries } from "../model/useChartSeries";
import { ChartLegend } from "./ChartLegend";
import { ChartTiles } from "./ChartTiles";
import { InteractiveChart } from "./InteractiveChart";

const RANGE_OPTIONS = CHART_RANGES.map(range => ({ value: range, label: t(`weight.range.${range}`) }));

/** `notice` is shown between the legend and the tiles. */
export function WeightChart({ progress, notice }: { progress: WeightProgress; notice: ReactNode }): ReactNode {
  const [range, setRange] = useState<ChartRange>(getInitialRange(progress));
  const series = useChartSeries(range);
  const plans = usePlans();
  const unit = useWeightUnit();
  return (
    <>
      <SegmentedPicker options={RANGE_OPTIONS} value={range} onChange={setRange} />
      <InteractiveChart key={range} series={series} plans={plans} unit={unit} currentDate={progress.date} />
      <ChartLegend series={series} />
      {notice}
      <ChartTiles range={range} change={series.change} progress={progress} unit={unit} />
    </>
  );
}
