import { type SharedValue, useSharedValue } from "react-native-reanimated";
import { shallow } from "zustand/vanilla/shallow";

import type { Alignment } from "@/shared/lib/photoAlignment";
import { useUnsavedChangesGuard } from "@/shared/ui";

export interface Realignment {
  alignment: SharedValue<Alignment>;
  leaveAfterSave(): void;
}

/** Holds an unsaved alignment. Call it outside the vault's gate, because locking unmounts the editor. */
export function useRealignment({ offsetX, offsetY, scale, rotationDeg }: Alignment): Realignment {
  const storedAlignment = { offsetX, offsetY, scale, rotationDeg };
  const alignment = useSharedValue(storedAlignment);
  const leaveAfterSave = useUnsavedChangesGuard(() => !shallow(alignment.get(), storedAlignment));
  return { alignment, leaveAfterSave };
}
