import type { HealthAccess, HealthStore, StoredWeightSample } from "@/shared/services/healthStore";

interface FakeHealthStore extends HealthStore {
  access: HealthAccess;
  /** The access that a request results in. */
  promptResult: HealthAccess;
  samples: StoredWeightSample[];
  settingsOpenCount: number;
  /** Adds another app's sample. `localTime` has the form `2027-01-07T07:10`. */
  addOtherSample(localTime: string, weightKg: number): void;
}

/** Has type annotations because the browser preview uses it too. */
export function createFakeHealthStore(): FakeHealthStore {
  let sampleCount = 0;
  const healthStore: FakeHealthStore = {
    provider: "healthKit",
    access: "denied",
    promptResult: "granted",
    samples: [],
    settingsOpenCount: 0,
    addOtherSample: (localTime, weightKg) => {
      const timeMs = new Date(localTime).getTime();
      healthStore.samples.push({ id: `sample-${++sampleCount}`, syncId: null, timeMs, weightKg });
    },
    getAccess: async () => healthStore.access,
    requestAccess: async () => (healthStore.access = healthStore.promptResult),
    readSamples: async (startTime, endTime) =>
      healthStore.samples
        .filter(({ timeMs }) => timeMs >= startTime.getTime() && timeMs < endTime.getTime())
        .sort((first, second) => first.timeMs - second.timeMs),
    writeSamples: async samples => {
      const syncIds = new Set<string | null>(samples.map(sample => sample.syncId));
      healthStore.samples = [
        ...healthStore.samples.filter(sample => !syncIds.has(sample.syncId)),
        ...samples.map(sample => ({ ...sample, id: `sample-${++sampleCount}` })),
      ];
    },
    deleteSamples: async deletions => {
      const syncIds = new Set<string | null>(deletions.map(deletion => deletion.syncId));
      healthStore.samples = healthStore.samples.filter(sample => !syncIds.has(sample.syncId));
    },
    openSettings: async () => void healthStore.settingsOpenCount++,
  };
  return healthStore;
}
