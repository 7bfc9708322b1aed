import { analyzeMealContract } from "@steadyplate/contracts/mealAnalysis";
import fc from "fast-check";

import { calculateScaleHint } from "../depthScale";

const INTRINSICS = { focalLengthPx: 2900, longSidePx: 4032 };

/** Returns a 20 × 15 map of a wall at 3 m. Its centre of 4 × 3 pixels repeats `centerDistancesM`. */
function createDepthMap(centerDistancesM: number[], rowStride = 20) {
  const distancesM = new Float32Array(rowStride * 15).fill(3);
  for (let index = 0; index < 12; index++) {
    const offset = (6 + Math.floor(index / 4)) * rowStride + 8 + (index % 4);
    distancesM[offset] = centerDistancesM[index % centerDistancesM.length];
  }
  return { distancesM, width: 20, height: 15, rowStride };
}

test("the long side spans distance × image width ÷ focal length at the centre of the map", () => {
  expect(calculateScaleHint(createDepthMap([0.35]), INTRINSICS)).toEqual({ distanceCm: 35, longSideCm: 48.7 });
});

test("row padding is skipped", () => {
  expect(calculateScaleHint(createDepthMap([0.35], 32), INTRINSICS).distanceCm).toBe(35);
});

test("outliers do not move the distance", () => {
  expect(calculateScaleHint(createDepthMap([10, 0.4, 0.05, 0.4]), INTRINSICS).distanceCm).toBe(40);
});

test.each([NaN, Infinity, 0, -1])("pixels of %p are left out", invalidDistanceM => {
  const depthMap = createDepthMap([0.3, invalidDistanceM, 0.5, invalidDistanceM, 0.7, invalidDistanceM]);

  expect(calculateScaleHint(depthMap, INTRINSICS).distanceCm).toBe(50);
});

test("a centre that is mostly unmeasured gives no hint", () => {
  expect(calculateScaleHint(createDepthMap([0.35, NaN, NaN]), INTRINSICS)).toBeNull();
});

test.each([
  [0.19, false],
  [0.2, true],
  [1, true],
  [1.01, false],
])("a plate at %p m gives a hint: %p", (distanceM, isHintExpected) => {
  expect(calculateScaleHint(createDepthMap([distanceM]), INTRINSICS) !== null).toBe(isHintExpected);
});

test.each([0, NaN, -2900, 26])("a focal length of %p px gives no hint", focalLengthPx => {
  expect(calculateScaleHint(createDepthMap([0.35]), { ...INTRINSICS, focalLengthPx })).toBeNull();
});

test("no sensor data gives a hint that the server refuses", () => {
  const distanceArbitrary = fc.oneof(
    fc.float(),
    fc.nat(1500).map(distanceMm => distanceMm / 1000),
  );
  const property = fc.property(
    fc.array(distanceArbitrary, { minLength: 1 }),
    fc.nat(20_000),
    (distancesM, focalLengthPx) => {
      const scaleHint = calculateScaleHint(createDepthMap(distancesM), { ...INTRINSICS, focalLengthPx }) ?? undefined;
      const request = { imageBase64: "/9j/", timeZone: "UTC", scaleHint };

      expect(analyzeMealContract.requestSchema.safeParse(request).success).toBe(true);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
