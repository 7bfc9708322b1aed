export { AlignedImage } from "./AlignedImage";
export { createTransform } from "./createTransform";
export { PhotoCaption } from "./PhotoCaption";
export { PhotoViewport } from "./PhotoViewport";
export { PrivateImage } from "./PrivateImage";
