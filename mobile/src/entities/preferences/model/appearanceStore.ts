import { createContext, use } from "react";
import * as z from "zod";
import { useStore } from "zustand";

import { createValueStore, type RecordStorage, type ValueStore } from "@/shared/storage";

export const APPEARANCES = ["system", "light", "dark"] as const;
type Appearance = (typeof APPEARANCES)[number];

/** The appearance belongs to the phone rather than to an account, so that it also applies to sign-in. */
export function createAppearanceStore(deviceStorage: RecordStorage): ValueStore<Appearance> {
  return createValueStore(deviceStorage, { key: "appearance", schema: z.enum(APPEARANCES), defaultValue: "system" });
}

export const AppearanceContext = createContext<ValueStore<Appearance> | null>(null);

export function useAppearance(): [Appearance, (appearance: Appearance) => void] {
  const store = use(AppearanceContext);
  if (store === null) throw new Error("useAppearance requires an AppearanceContext provider");
  const { value, setValue } = useStore(store);
  return [value, setValue];
}
