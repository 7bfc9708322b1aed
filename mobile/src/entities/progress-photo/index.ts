export {
  createProgressPhotoStore,
  POSES,
  selectAllPhotos,
  selectHasPhoto,
  type ProgressPhoto,
} from "./model/progressPhotoStore";
