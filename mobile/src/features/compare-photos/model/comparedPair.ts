import type { ProgressPhoto } from "@/entities/progress-photo";

export type Side = "before" | "after";
export type ComparedPair = Record<Side, ProgressPhoto>;

/**
 * Replaces the photo on `side`. The earlier photo is always `before`, so the sides can swap.
 * Selecting the photo of the other side changes nothing.
 */
export function replaceComparedPhoto(pair: ComparedPair, side: Side, photo: ProgressPhoto): ComparedPair {
  const otherPhoto = side === "before" ? pair.after : pair.before;
  if (photo.id === otherPhoto.id) return pair;
  return photo.date < otherPhoto.date ? { before: photo, after: otherPhoto } : { before: otherPhoto, after: photo };
}
