import * as z from "zod";

import { useAccountStore } from "@/shared/account";
import { createValueStore, type RecordStorage, type ValueStore } from "@/shared/storage";
import { useRunSave } from "@/shared/ui";

const NEXT_TIMER_SECONDS = { 0: 3, 3: 10, 10: 0 } as const;

const cameraSettingsSchema = z.object({ facing: z.enum(["front", "back"]), timerSeconds: z.literal([0, 3, 10]) });
type CameraSettings = z.infer<typeof cameraSettingsSchema>;

export function createCameraSettingsStore(storage: RecordStorage): ValueStore<CameraSettings> {
  return createValueStore(storage, {
    key: "checkInCamera",
    schema: cameraSettingsSchema,
    defaultValue: { facing: "front", timerSeconds: 0 },
  });
}

/** The settings are persisted, because photos align best when they are taken the same way each time. */
export function useCameraSettings(): CameraSettings & { flipCamera: () => void; cycleTimer: () => void } {
  const { value, setValue } = useAccountStore(createCameraSettingsStore, state => state);
  const runSave = useRunSave();
  return {
    ...value,
    flipCamera: () => runSave(() => setValue({ ...value, facing: value.facing === "front" ? "back" : "front" })),
    cycleTimer: () => runSave(() => setValue({ ...value, timerSeconds: NEXT_TIMER_SECONDS[value.timerSeconds] })),
  };
}
