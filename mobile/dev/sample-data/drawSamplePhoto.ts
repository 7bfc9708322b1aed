import type { Pose } from "@/entities/progress-photo";

const WIDTH = 600;
const HEIGHT = 800;
const FLOOR_Y = 680;

/** A point on an outline: its x from the centre line, its y, and the x that is added at the highest weight. */
type OutlinePoint = [x: number, y: number, extraX: number];

/** The right half of the body, from the neck around the arm and the leg. */
// prettier-ignore
const HALF_OUTLINE: OutlinePoint[] = [
  [17, 140, 3], [18, 180, 5], [58, 192, 4], [88, 204, 8], [98, 262, 16], [108, 326, 22], [122, 372, 24],
  [124, 430, 24], [134, 466, 24], [116, 484, 24], [104, 438, 23], [86, 372, 22], [76, 322, 21], [64, 244, 12],
  [58, 290, 19], [48, 342, 36], [62, 396, 30], [72, 450, 20], [64, 520, 14], [54, 574, 8], [60, 622, 8],
  [40, 706, 3], [58, 742, 2], [16, 744, 0], [20, 704, 0], [12, 626, -2], [16, 572, -4], [8, 506, -6], [2, 446, 0],
];
const FRONT_OUTLINE = [
  ...HALF_OUTLINE,
  ...HALF_OUTLINE.map(([x, y, extraX]): OutlinePoint => [-x, y, -extraX]).reverse(),
];

// prettier-ignore
const SIDE_OUTLINE: OutlinePoint[] = [
  [16, 140, 4], [12, 184, 5], [44, 232, 8], [46, 278, 14], [36, 330, 42], [38, 384, 46], [32, 436, 16],
  [38, 490, 10], [24, 572, 5], [14, 630, 3], [8, 712, 1], [62, 732, 0], [60, 744, 0], [-34, 746, 0], [-22, 700, -1],
  [-42, 624, -5], [-24, 570, -5], [-36, 490, -9], [-62, 428, -14], [-28, 352, -14], [-44, 280, -8],
  [-52, 222, -7], [-22, 178, -4], [-20, 140, -2],
];
// prettier-ignore
const SIDE_ARM_OUTLINE: OutlinePoint[] = [
  [16, 202, 3], [12, 280, 4], [6, 330, 3], [16, 424, 2], [26, 474, 0], [0, 480, 0], [-6, 424, -2], [-30, 336, -3],
  [-32, 270, -4], [-34, 204, -3],
];

function createOutlinePath(outline: OutlinePoint[], weightFraction: number): Path2D {
  const points = outline.map(([x, y, extraX]) => ({ x: x + extraX * weightFraction, y }));
  const path = new Path2D();
  [...points, ...points.slice(0, 1)].forEach((point, index) => {
    const nextPoint = points[(index + 1) % points.length] ?? point;
    const [middleX, middleY] = [(point.x + nextPoint.x) / 2, (point.y + nextPoint.y) / 2];
    if (index === 0) path.moveTo(middleX, middleY);
    else path.quadraticCurveTo(point.x, point.y, middleX, middleY);
  });
  return path;
}

function fillEllipse(context: CanvasRenderingContext2D, y: number, radiusX: number, radiusY: number): void {
  context.beginPath();
  context.ellipse(0, y, radiusX, radiusY, 0, 0, 2 * Math.PI);
  context.fill();
}

/** Returns a silhouette as a JPEG data URL. `weightFraction` runs from 0 (lowest weight) to 1 (highest). */
export function drawSamplePhoto(pose: Pose, weightFraction: number): string {
  const canvas = Object.assign(document.createElement("canvas"), { width: WIDTH, height: HEIGHT });
  const context = canvas.getContext("2d", { willReadFrequently: true });
  if (context === null) throw new Error("canvas has no 2d context");

  context.fillStyle = `hsl(${28 + 14 * weightFraction} 24% ${84 - 7 * weightFraction}%)`;
  context.fillRect(0, 0, WIDTH, FLOOR_Y);
  context.fillStyle = "#A8917A";
  context.fillRect(0, FLOOR_Y, WIDTH, HEIGHT - FLOOR_Y);
  context.translate(WIDTH / 2, 0);
  context.fillStyle = "#927C67";
  fillEllipse(context, 742, 120, 16);

  const body = createOutlinePath(pose === "side" ? SIDE_OUTLINE : FRONT_OUTLINE, weightFraction);
  context.fillStyle = pose === "back" ? "#566174" : "#647084";
  fillEllipse(context, 118, 37, 46);
  context.fill(body);
  context.clip(body);
  context.fillStyle = "#273244";
  context.fillRect(-98 + (1 - weightFraction) * 20, 398, 196 - (1 - weightFraction) * 40, 104);
  context.fillStyle = "#566174";
  if (pose === "side") context.fill(createOutlinePath(SIDE_ARM_OUTLINE, weightFraction));
  return canvas.toDataURL("image/jpeg", 0.85);
}
