import { sumBy } from "@/shared/lib/numbers";

interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rectangle = Point & Size;

const MAX_BOX_WIDTH = 340;
const BOX_WIDTH_RATIO = 0.8;
const BOX_ASPECT_RATIO = 1.6;
const BOX_CENTER_HEIGHT_RATIO = 0.42;

/** Returns the scan box in the coordinates of a camera view of `viewSize`. */
export function calculateScanBox(viewSize: Size): Rectangle {
  const width = Math.min(viewSize.width * BOX_WIDTH_RATIO, MAX_BOX_WIDTH);
  const height = width / BOX_ASPECT_RATIO;
  return { x: (viewSize.width - width) / 2, y: viewSize.height * BOX_CENTER_HEIGHT_RATIO - height / 2, width, height };
}

/** Tests the centre of `cornerPoints`, whose order differs by platform. A result without points is accepted. */
export function isInsideScanBox(cornerPoints: readonly Point[], box: Rectangle): boolean {
  if (cornerPoints.length === 0) return true;
  const x = sumBy(cornerPoints, point => point.x) / cornerPoints.length;
  const y = sumBy(cornerPoints, point => point.y) / cornerPoints.length;
  return x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height;
}
