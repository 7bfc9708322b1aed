import type { FunctionServices } from "./createFunctions";
import { createCoreServices } from "./shared/createCoreServices";

export function createReleaseServices(): FunctionServices {
  return {
    ...createCoreServices(),
  };
}
