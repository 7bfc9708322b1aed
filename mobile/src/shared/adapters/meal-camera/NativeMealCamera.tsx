// Android's depth cameras report no lens calibration, so VisionCamera is not linked there.
export { ExpoMealCamera as NativeMealCamera } from "./ExpoMealCamera";
