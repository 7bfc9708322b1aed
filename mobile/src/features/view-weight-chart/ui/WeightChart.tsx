import { type ReactNode, useState } from "react";

import { usePlans, useUnits } from "@/entities/profile";
import { summarizeMilestones, type WeightProgress } from "@/entities/weight";
import { MilestoneBar } from "@/entities/weight/ui";
import { t } from "@/shared/i18n";
import { Card, SegmentedPicker } from "@/shared/ui";

import { CHART_RANGES, type ChartRange, getInitialRange } from "../model/buildChartSeries";
import { useChartSeries } from "../model/useChartSeries";
import { ChartLegend } from "./ChartLegend";
import { ChartTiles } from "./ChartTiles";
import { InteractiveChart } from "./InteractiveChart";

const RANGE_OPTIONS = CHART_RANGES.map(range => ({ value: range, label: t(`weight.range.${range}`) }));

/** `notice` is shown below the legend. */
export function WeightChart({ progress, notice }: { progress: WeightProgress; notice: ReactNode }): ReactNode {
  const [range, setRange] = useState<ChartRange>(getInitialRange(progress));
  const series = useChartSeries(range);
  const plans = usePlans();
  const unit = useUnits().weightUnit;
  const milestones = summarizeMilestones(plans, progress.estimate.weightKg, unit);
  return (
    <>
      <SegmentedPicker options={RANGE_OPTIONS} value={range} onChange={setRange} />
      <InteractiveChart key={range} series={series} plans={plans} unit={unit} progress={progress} />
      <ChartLegend series={series} />
      {notice}
      {milestones && (
        <Card>
          <MilestoneBar progress={milestones} unit={unit} />
        </Card>
      )}
      <ChartTiles range={range} change={series.change} progress={progress} unit={unit} />
    </>
  );
}
