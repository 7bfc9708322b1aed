import type { ReactNode } from "react";
import Svg, { Circle, Path } from "react-native-svg";

import type { Reading, WeightProgress } from "@/entities/weight";
import { countDaysBetween } from "@/shared/lib/calendarDate";
import { type ColorRole, useColors } from "@/shared/ui";

import { getRecentRange } from "../model/buildChartSeries";
import type { Polylines } from "../model/chartSamples";
import { buildPlanLines } from "../model/planLines";
import { useChartSeries } from "../model/useChartSeries";

const WIDTH = 140;
const HEIGHT = 52;
const INSET = 5;
const MIN_SPAN_KG = 2;

/** A decorative line of recent weights that starts at the first reading. It shrinks to fit its container. */
export function WeightSparkline({ progress, color }: { progress: WeightProgress; color: ColorRole }): ReactNode {
  const stroke = useColors()[color];
  const { dots, lines: chartLines, endDate } = useChartSeries(getRecentRange(progress));
  const startDate = dots[0]?.date;
  if (startDate === undefined || dots.length < 2) return null;

  const lines = chartLines.map(points => points.filter(point => point.date >= startDate));
  const planLines = buildPlanLines([progress.plan], startDate, endDate);
  const weightsKg = [dots, ...lines, ...planLines].flat().map(point => point.weightKg);
  const middleKg = (Math.max(...weightsKg) + Math.min(...weightsKg)) / 2;
  const spanKg = Math.max(Math.max(...weightsKg) - Math.min(...weightsKg), MIN_SPAN_KG);
  const dayWidth = (WIDTH - 2 * INSET) / countDaysBetween(startDate, endDate);

  const getX = (point: Reading): number => INSET + countDaysBetween(startDate, point.date) * dayWidth;
  const getY = (point: Reading): number => HEIGHT / 2 - ((point.weightKg - middleKg) / spanKg) * (HEIGHT - 2 * INSET);
  const buildPath = (polylines: Polylines): string =>
    polylines
      .flatMap(points => points.map((point, index) => `${index === 0 ? "M" : "L"}${getX(point)} ${getY(point)}`))
      .join(" ");
  const endPoint = lines.at(-1)?.at(-1);

  return (
    <Svg
      width="100%"
      height={HEIGHT}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="xMaxYMid meet"
      aria-hidden
    >
      {dots.map(dot => (
        <Circle key={dot.date} cx={getX(dot)} cy={getY(dot)} r={2} fill={stroke} opacity={0.55} />
      ))}
      <Path d={buildPath(planLines)} fill="none" stroke={stroke} strokeWidth={1.25} strokeDasharray={[4, 4]} />
      <Path
        d={buildPath(lines)}
        fill="none"
        stroke={stroke}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {endPoint && <Circle cx={getX(endPoint)} cy={getY(endPoint)} r={4} fill={stroke} />}
    </Svg>
  );
}
