export {
  deleteAllPhotoFiles,
  deleteOrphanedPhotoFiles,
  deleteProgressPhotos,
  getThumbnailPath,
  saveProgressPhoto,
} from "./model/photoFiles";
export {
  useGetPhotoSource,
  useHasPhotoFile,
  useMissingPhotos,
  usePosePhotos,
  usePreloadPhotos,
} from "./model/photoHooks";
export { formatPose, parsePose, POSE_OPTIONS } from "./model/poses";
export {
  createProgressPhotoStore,
  PHOTO_COLLECTION_NAME,
  type Pose,
  POSES,
  type ProgressPhoto,
  selectHasPhoto,
  selectPhoto,
  selectPhotosById,
  selectReferencePhoto,
} from "./model/progressPhotoStore";
