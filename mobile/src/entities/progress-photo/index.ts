export { deleteAllPhotoFiles } from "./model/photoFiles";
export {
  createProgressPhotoStore,
  POSES,
  selectAllPhotos,
  selectHasPhoto,
  type ProgressPhoto,
} from "./model/progressPhotoStore";
