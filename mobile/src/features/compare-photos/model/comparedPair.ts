import type { ProgressPhoto } from "@/entities/progress-photo";

export type Side = "before" | "after";
export type ComparedPair = Record<Side, ProgressPhoto>;

export interface ComparisonSelection {
  /** Absent until the user selects a photo. */
  pair?: ComparedPair;
  /** The side that the next selected photo replaces. */
  activeSide: Side;
}

/** Returns the selected pair, or else the first and the last of `photos`. Returns null for fewer than two photos. */
export function getComparedPair(
  photos: ProgressPhoto[],
  selection: ComparisonSelection | undefined,
): ComparedPair | null {
  const [before, ...laterPhotos] = photos;
  const after = laterPhotos.at(-1);
  return before && after ? (selection?.pair ?? { before, after }) : null;
}

/**
 * Replaces the photo on `side`. The earlier photo is always `before`, so the sides can swap.
 * Selecting the photo of the other side changes nothing.
 */
export function replaceComparedPhoto(pair: ComparedPair, side: Side, photo: ProgressPhoto): ComparedPair {
  const otherPhoto = side === "before" ? pair.after : pair.before;
  if (photo.id === otherPhoto.id) return pair;
  return photo.date < otherPhoto.date ? { before: photo, after: otherPhoto } : { before: otherPhoto, after: photo };
}
