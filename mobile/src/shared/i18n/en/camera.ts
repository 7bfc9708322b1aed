export const camera = {
  deniedTitle: "Camera access is off",
  chooseFromLibrary: "Choose from library",
  captureFailed: "The camera couldn’t take that photo. Check that your phone has free space, then try again.",
  importFailed: "That photo couldn’t be opened. Check that your phone has free space, or try another.",
} as const;
