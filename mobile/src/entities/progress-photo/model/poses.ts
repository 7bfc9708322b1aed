import { t } from "@/shared/i18n";

import { type Pose, POSES } from "./progressPhotoStore";

export function formatPose(pose: Pose): string {
  return t(`photos.poses.${pose}`);
}

export const POSE_OPTIONS = POSES.map(pose => ({ value: pose, label: formatPose(pose) }));

/** Returns the first pose when a route's `parameter` names none. */
export function parsePose(parameter: unknown): Pose {
  return POSES.find(pose => pose === parameter) ?? POSES[0];
}
