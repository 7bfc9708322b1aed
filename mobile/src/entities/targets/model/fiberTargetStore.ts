import * as z from "zod";

import { useAccountStore } from "@/shared/account";
import { clamp } from "@/shared/lib/numbers";
import { useCurrentDate } from "@/shared/services";
import { type CollectionStore, createSingleItemStore, type RecordStorage, selectSingleItem } from "@/shared/storage";

import { useTargets } from "./targetsStore";

export const FIBER_TARGET_RANGE_G = { min: 5, max: 100 };
/** The adequate intake in the US Dietary Reference Intakes. */
const FIBER_G_PER_KCAL = 14 / 1000;

const fiberTargetSchema = z.object({ isEnabled: z.boolean(), fiberG: z.int().positive() });
export type FiberTarget = z.infer<typeof fiberTargetSchema>;

export function createFiberTargetStore(storage: RecordStorage): CollectionStore<FiberTarget> {
  return createSingleItemStore(storage, { name: "fiberTarget", itemSchema: fiberTargetSchema });
}

/** Until the user saves one, the target is disabled and follows the calorie target. */
export function useFiberTarget(): FiberTarget {
  const storedTarget = useAccountStore(createFiberTargetStore, selectSingleItem);
  const { kcal } = useTargets(useCurrentDate());
  const { min, max } = FIBER_TARGET_RANGE_G;
  return storedTarget ?? { isEnabled: false, fiberG: clamp(Math.round(kcal * FIBER_G_PER_KCAL), min, max) };
}
