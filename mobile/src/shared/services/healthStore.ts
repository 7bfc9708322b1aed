/** "updateRequired" means that Health Connect must be installed or updated. */
export type HealthAccess = "granted" | "denied" | "unavailable" | "updateRequired";

interface WeightSample {
  /** Epoch milliseconds. */
  timeMs: number;
  weightKg: number;
}

export interface OwnWeightSample extends WeightSample {
  /** Chosen by this app. A write replaces the sample with the same `syncId`. */
  syncId: string;
}

export interface StoredWeightSample extends WeightSample {
  /** Assigned by the health store. */
  id: string;
  /** Null for a sample of another app. */
  syncId: string | null;
}

export interface SampleDeletion {
  syncId: string;
  /** The ids of the samples with `syncId` that `readSamples` returned. */
  ids: string[];
}

/** The sample methods need the access "granted" and an app in the foreground. */
export interface HealthStore {
  provider: "healthKit" | "healthConnect";
  getAccess(): Promise<HealthAccess>;
  requestAccess(): Promise<HealthAccess>;
  /** Returns the samples of every app, oldest first. HealthKit hides a read denial: it omits other apps' samples. */
  readSamples(startTime: Date, endTime: Date): Promise<StoredWeightSample[]>;
  /** Accepts up to 1,000 samples. */
  writeSamples(samples: OwnWeightSample[]): Promise<void>;
  /** Also deletes a sample that cannot be read, such as an old one on Android 13. An unknown `syncId` is ignored. */
  deleteSamples(deletions: SampleDeletion[]): Promise<void>;
  /** Opens the screen that resolves the access "denied" or "updateRequired". */
  openSettings(): Promise<void>;
}
