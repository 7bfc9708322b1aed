export { confirmPhotoReplacement } from "./model/confirmPhotoReplacement";
export { startTemporaryFileCleanup } from "./model/startTemporaryFileCleanup";
export { useCheckIn } from "./model/useCheckIn";
export { useRealignment } from "./model/useRealignment";
export { CheckInStep } from "./ui/CheckInStep";
export { RealignEditor } from "./ui/RealignEditor";
