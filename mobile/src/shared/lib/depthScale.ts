import type { ScaleHint } from "@steadyplate/contracts/mealAnalysis";

const MIN_DISTANCE_CM = 20;
const MAX_DISTANCE_CM = 100;
/** Of the map's width and of its height. */
const CENTER_FRACTION = 0.2;
const MIN_VALID_FRACTION = 0.5;

interface DepthMap {
  /** Row by row, in metres. A pixel without a measurement is NaN, infinite or 0. */
  distancesM: Float32Array;
  width: number;
  height: number;
  /** The number of elements from one row to the next, which exceeds `width` when rows are padded. */
  rowStride: number;
}

interface CameraIntrinsics {
  focalLengthPx: number;
  /** The long side of the image that `focalLengthPx` refers to. */
  longSidePx: number;
}

/** Returns the median distance at the centre of the map, or null when most of the centre has no measurement. */
function calculateCenterDistanceM({ distancesM, width, height, rowStride }: DepthMap): number | null {
  "worklet";
  const columnMargin = Math.floor((width * (1 - CENTER_FRACTION)) / 2);
  const rowMargin = Math.floor((height * (1 - CENTER_FRACTION)) / 2);
  const samples = new Float32Array((width - 2 * columnMargin) * (height - 2 * rowMargin));
  let validCount = 0;
  for (let rowIndex = rowMargin; rowIndex < height - rowMargin; rowIndex++) {
    for (let columnIndex = columnMargin; columnIndex < width - columnMargin; columnIndex++) {
      const distanceM = distancesM[rowIndex * rowStride + columnIndex] ?? NaN;
      if (Number.isFinite(distanceM) && distanceM > 0) samples[validCount++] = distanceM;
    }
  }
  if (validCount < samples.length * MIN_VALID_FRACTION) return null;
  return samples.subarray(0, validCount).sort()[Math.floor(validCount / 2)] ?? null;
}

/** Returns what the photo's long side spans at the plate, or null when the measurement is unreliable. */
export function calculateScaleHint(depthMap: DepthMap, intrinsics: CameraIntrinsics): ScaleHint | null {
  "worklet";
  const distanceM = calculateCenterDistanceM(depthMap);
  if (distanceM === null) return null;
  const distanceCm = Math.round(distanceM * 1000) / 10;
  if (distanceCm < MIN_DISTANCE_CM || distanceCm > MAX_DISTANCE_CM) return null;

  const spanPerDistance = intrinsics.longSidePx / intrinsics.focalLengthPx;
  // A field of view from 28° to 113°. Outside it the calibration is wrong, and the server could refuse the hint.
  const isPlausibleLens = spanPerDistance >= 0.5 && spanPerDistance <= 3;
  return isPlausibleLens ? { distanceCm, longSideCm: Math.round(distanceCm * spanPerDistance * 10) / 10 } : null;
}
