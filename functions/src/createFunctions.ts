import type { CoreServices } from "./shared/coreServices";

export type FunctionServices = CoreServices;

/** Returns every deployed function, keyed by its name. */
export function createFunctions(services: FunctionServices): Record<string, unknown> {
  void services;
  return {};
}
