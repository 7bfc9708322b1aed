import fc from "fast-check";

import { changePlanRate } from "@/entities/profile";
import { createWeighInStore } from "@/entities/weight";
import { addDays, toDayIndex } from "@/shared/lib/calendarDate";

import { createTestAccount } from "../../../../test/createTestAccount";
import { setTimeZone } from "../../../../test/setTimeZone";
import {
  assertProperty,
  CLOCK_CHANGES,
  createLinearWeights,
  createPlan,
  createSpacedWeights,
  createWeightsArbitrary,
  CURRENT_DATE,
  getPastDate,
  indexWeightsByDate,
} from "../../../../test/weightFixtures";
import { buildChartSeries, CHART_RANGES, getChartWindow } from "../model/buildChartSeries";
import { findNearestSample } from "../model/chartSamples";
import { createChartScale } from "../model/createChartScale";
import { listDateTicks } from "../model/listDateTicks";

function buildSeries(weights, { range = "30d", plans = [createPlan()], endDate = CURRENT_DATE } = {}) {
  const { stores } = createTestAccount({ weights: indexWeightsByDate(weights, endDate) });
  const state = stores.getStore(createWeighInStore).getState();
  return buildChartSeries(state, plans, getChartWindow(state, plans, range, endDate));
}

/** Returns the days ago of both ends of each line. */
function listLineSpans(lines) {
  return lines.map(points => [points[0], points.at(-1)].map(({ date }) => toDayIndex(CURRENT_DATE) - toDayIndex(date)));
}

describe("lines", () => {
  test("the trend on the first day uses readings before the range", () => {
    expect(buildSeries({ 29: 69, 30: 71, 31: 73 }).trendLines).toMatchObject([
      [{ date: getPastDate(29), weightKg: 71 }],
    ]);
  });

  test("only a line with an estimated point is drawn in the colour of estimates", () => {
    const { estimateLines } = buildSeries(
      { 0: 70, 7: 70, 14: 70, 88: 71, 89: 71, 90: 71, 91: 71, 92: 71 },
      { range: "90d" },
    );
    expect(listLineSpans(estimateLines)).toEqual([[14, 0]]);
  });

  test("the trend stops at the last reading before a gap, which the line spans", () => {
    const series = buildSeries({ ...createLinearWeights(5, 70), 20: 71, 21: 71, 22: 71, 23: 71 });
    expect(listLineSpans(series.trendLines)).toEqual([
      [21, 20],
      [2, 0],
    ]);
    expect(listLineSpans(series.lines)).toEqual([[23, 0]]);
  });

  test("two distant readings give two dots and no line", () => {
    const series = buildSeries({ 10: 69, 20: 70 });
    expect(series).toMatchObject({ dots: [{ weightKg: 70 }, { weightKg: 69 }], lines: [] });
  });

  test.each([1, 3, 4, 7, 28])("a reading every %i days gives one line across the year", intervalDays => {
    const series = buildSeries(createSpacedWeights(Math.ceil(450 / intervalDays), intervalDays), { range: "1y" });
    expect(listLineSpans(series.lines)).toEqual([[364, 0]]);
  });

  test("a gap of 29 days breaks the line", () => {
    const series = buildSeries({ 0: 70, 7: 70, 14: 70, 43: 71, 50: 71, 57: 71 }, { range: "90d" });
    expect(listLineSpans(series.lines)).toEqual([
      [57, 43],
      [14, 0],
    ]);
  });

  test("the line enters the range from the reading before it", () => {
    const [[firstPoint]] = buildSeries({ 14: 70, 24: 71, 34: 72 }).lines;
    expect(firstPoint).toEqual({ date: getPastDate(29), weightKg: 71.5 });
  });

  test("each plan has a line for its own days only", () => {
    const plans = [createPlan({ startDate: getPastDate(20) }), createPlan({ startDate: getPastDate(5) })];
    expect(listLineSpans(buildSeries({ 29: 72 }, { plans }).planLines)).toEqual([
      [20, 6],
      [5, 0],
    ]);
  });

  test("a plan's line has a vertex where its rate changes", () => {
    const [line] = buildSeries([], { plans: [changePlanRate(createPlan(), 0.25, getPastDate(7))] }).planLines;
    expect(line.map(point => point.weightKg)).toEqual([71, 70.5, 70.25]);
  });

  test("a plan's line levels out at the goal", () => {
    const [line] = buildSeries([], { plans: [createPlan({ goalWeightKg: 70.5 })] }).planLines;
    expect(line.map(point => point.weightKg)).toEqual([71, 70.5, 70.5, 70.5]);
    expect(line[1].date).toBe(getPastDate(7));
  });
});

describe("long histories", () => {
  test.each([
    [366, "day", 366],
    [367, "week", 53],
    [3650, "month", 121],
  ])("All with %i days has one dot for each %s", (dayCount, resolution, dotCount) => {
    const series = buildSeries(createLinearWeights(dayCount, 70), { range: "all" });
    expect([series.resolution, series.dots.length]).toEqual([resolution, dotCount]);
  });

  test("All with two years of weekly readings keeps each reading and its smoothed line", () => {
    expect(buildSeries(createSpacedWeights(104, 7), { range: "all" }).resolution).toBe("day");
  });

  test("a monthly dot is the mean weight at the mean date", () => {
    const { dots } = buildSeries({ 0: 70, 4: 72, 1000: 80 }, { range: "all" });
    expect(dots.at(-1)).toEqual({ date: getPastDate(2), weightKg: 71 });
  });

  test("only a gap of over 28 days breaks the line of means", () => {
    const { trendLines } = buildSeries({ 0: 70, 28: 71, 972: 79, 1000: 80 }, { range: "all" });
    expect(listLineSpans(trendLines)).toEqual([
      [1000, 972],
      [28, 0],
    ]);
  });
});

describe("axes", () => {
  test.each([
    ["fits the data", [69, 71, 70], "kg", [69, 70, 71]],
    ["centres a flat series", [70, 70, 70], "kg", [69, 70, 71]],
    ["has half stones", [66, 74, 70], "st", [140, 147, 154, 161, 168]],
    ["is round in pounds", [66, 74, 70], "lb", [145, 150, 155, 160, 165]],
  ])("the weight axis %s", (_, weights, unit, expected) => {
    const series = buildSeries(weights, { plans: [createPlan({ startDate: CURRENT_DATE, startWeightKg: 70 })] });
    expect(createChartScale(series, unit, 330, 256).axis.ticks).toEqual(expected);
  });

  test.each([
    ["30d", ["14 Dec", "21 Dec", "28 Dec", "4 Jan"]],
    ["90d", ["Nov", "Dec", "Jan"]],
    ["1y", ["Apr", "Jul", "Oct", "2027"]],
    ["all", ["2019", "2021", "2023", "2025", "2027"]],
  ])("%s has calendar labels", (range, expected) => {
    const series = buildSeries({ 0: 70, 3649: 80 }, { range });
    const ticks = listDateTicks(series, createChartScale(series, "kg", 330, 256), 44);
    expect(ticks.map(tick => tick.label)).toEqual(expected);
  });
});

test.each([
  [40, 20],
  [16, 20],
  [14, 10],
  [0, 10],
])("a touch at %i days ago selects the reading of %i days ago", (daysAgo, expectedDaysAgo) => {
  const { samples } = buildSeries({ 10: 69, 20: 70 });
  expect(findNearestSample(samples, toDayIndex(getPastDate(daysAgo))).date).toBe(getPastDate(expectedDaysAgo));
});

describe.each(CLOCK_CHANGES)("in %s across the clock change of %s", (timeZone, changeDate) => {
  const chartArbitrary = fc
    .record({
      weights: fc.oneof(
        ...[20, 500, 4000].map(dayCount => createWeightsArbitrary(dayCount)),
        createWeightsArbitrary(60, 20, 400),
      ),
      range: fc.constantFrom(...CHART_RANGES),
      unit: fc.constantFrom("kg", "lb", "st"),
      width: fc.integer({ min: 240, max: 400 }),
    })
    .map(({ weights, range, unit, width }) => {
      const plans = [createPlan({ startDate: addDays(changeDate, -3) })];
      const series = buildSeries(weights, { range, plans, endDate: addDays(changeDate, 3) });
      return { series, scale: createChartScale(series, unit, width, 256) };
    });
  beforeEach(() => setTimeZone(timeZone));

  test("every point has room for its marker", () => {
    assertProperty(chartArbitrary, ({ series, scale }) => {
      const points = [series.dots, ...series.trendLines, ...series.lines, ...series.planLines].flat();
      const margins = points.flatMap(({ date, weightKg }) => {
        const [x, y] = [scale.getX(date), scale.getY(weightKg)];
        return [x, y, scale.width - x, scale.height - y];
      });
      expect(Math.min(...margins)).toBeGreaterThan(7);
    });
  });

  test("every smoothed sample is a vertex of the line on its own date", () => {
    assertProperty(chartArbitrary, ({ series }) => {
      const points = series.samples.flatMap(({ date, smoothed }) =>
        smoothed ? expect.objectContaining({ date, weightKg: smoothed.weightKg }) : [],
      );
      expect(series.lines.flat()).toEqual(expect.arrayContaining(points));
    });
  });

  test("date labels exist and never overlap", () => {
    assertProperty(chartArbitrary, fc.integer({ min: 44, max: 62 }), ({ series, scale }, labelWidth) => {
      const positions = listDateTicks(series, scale, labelWidth).map(tick => scale.getX(tick.date));
      expect(positions.length).toBeGreaterThan(0);
      expect(Math.min(...positions.slice(1).map((x, index) => x - positions[index]))).toBeGreaterThan(labelWidth);
    });
  });
});
