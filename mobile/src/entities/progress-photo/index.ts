export {
  deleteAllPhotoFiles,
  deleteOrphanedPhotoFiles,
  deleteProgressPhoto,
  getThumbnailPath,
  saveProgressPhoto,
} from "./model/photoFiles";
export { useGetPhotoSource, usePosePhotos } from "./model/photoHooks";
export { formatPose, parsePose, POSE_OPTIONS } from "./model/poses";
export {
  createProgressPhotoStore,
  type Pose,
  POSES,
  type ProgressPhoto,
  selectHasPhoto,
  selectPhoto,
  selectReferencePhoto,
} from "./model/progressPhotoStore";
