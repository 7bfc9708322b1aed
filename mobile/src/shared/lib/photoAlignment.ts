/** The width of every photo frame divided by its height. */
export const FRAME_ASPECT_RATIO = 3 / 4;
const MIN_SCALE = 0.5;
const MAX_SCALE = 4;

/** Relative to the frame, so that it gives the same picture at every frame size. */
export interface Alignment {
  /** The distance of the image's centre from the frame's centre, as a fraction of the frame's width. */
  offsetX: number;
  /** As `offsetX`, as a fraction of the frame's height. */
  offsetY: number;
  /** At 1, the image just covers the frame. */
  scale: number;
  /** Clockwise, about the image's centre. */
  rotationDeg: number;
}

export const DEFAULT_ALIGNMENT: Alignment = { offsetX: 0, offsetY: 0, scale: 1, rotationDeg: 0 };

export interface AlignedImageSource {
  uri: string;
  aspectRatio: number;
  alignment: Alignment;
}

/** Centre an image of this size in the frame, then translate it, and rotate and scale it about its centre. */
export interface Placement {
  width: number;
  height: number;
  translateX: number;
  translateY: number;
  rotationRad: number;
  scale: number;
}

/** The only conversion from an alignment to lengths. Every screen and the video encoder draw its result. */
export function calculatePlacement(alignment: Alignment, imageAspectRatio: number, frameWidth: number): Placement {
  "worklet";
  const frameHeight = frameWidth / FRAME_ASPECT_RATIO;
  const width = Math.max(frameWidth, frameHeight * imageAspectRatio);
  return {
    width,
    height: width / imageAspectRatio,
    translateX: alignment.offsetX * frameWidth,
    translateY: alignment.offsetY * frameHeight,
    rotationRad: (alignment.rotationDeg * Math.PI) / 180,
    scale: alignment.scale,
  };
}

/** Moves and pivots have the units and the origin of `offsetX` and `offsetY`. */
export interface AlignmentChange {
  moveX?: number;
  moveY?: number;
  scaleFactor?: number;
  rotationDeg?: number;
  /** The point that stays fixed under `scaleFactor` and `rotationDeg`. */
  pivotX?: number;
  pivotY?: number;
}

/** Applies `change`, limited so that the image cannot leave the frame. */
export function adjustAlignment(alignment: Alignment, change: AlignmentChange): Alignment {
  "worklet";
  const { moveX = 0, moveY = 0, scaleFactor = 1, rotationDeg = 0, pivotX = 0, pivotY = 0 } = change;
  const scale = Math.min(Math.max(alignment.scale * scaleFactor, MIN_SCALE), MAX_SCALE);
  const rotationRad = (rotationDeg * Math.PI) / 180;
  const cosine = (Math.cos(rotationRad) * scale) / alignment.scale;
  const sine = (Math.sin(rotationRad) * scale) / alignment.scale;

  // Rotation needs one unit on both axes, so these are in frame widths.
  const distanceX = alignment.offsetX - pivotX;
  const distanceY = (alignment.offsetY - pivotY) / FRAME_ASPECT_RATIO;
  const offsetX = pivotX + distanceX * cosine - distanceY * sine + moveX;
  const offsetY = pivotY + (distanceX * sine + distanceY * cosine) * FRAME_ASPECT_RATIO + moveY;

  const maxOffset = scale / 2;
  return {
    offsetX: Math.min(Math.max(offsetX, -maxOffset), maxOffset),
    offsetY: Math.min(Math.max(offsetY, -maxOffset), maxOffset),
    scale,
    rotationDeg: (alignment.rotationDeg + rotationDeg) % 360,
  };
}
