import {
  AuthorizationStatus,
  authorizationStatusFor,
  currentAppSource,
  deleteObjects,
  isHealthDataAvailable,
  queryQuantitySamples,
  requestAuthorization,
  saveQuantitySample,
} from "@kingstinct/react-native-healthkit";
import { openURL } from "expo-linking";

import type { HealthAccess, HealthStore, OwnWeightSample, StoredWeightSample } from "../../services/healthStore";

const BODY_MASS = "HKQuantityTypeIdentifierBodyMass";

async function getAccess(): Promise<HealthAccess> {
  if (!isHealthDataAvailable()) return "unavailable";
  return authorizationStatusFor(BODY_MASS) === AuthorizationStatus.sharingAuthorized ? "granted" : "denied";
}

async function requestAccess(): Promise<HealthAccess> {
  // requestAuthorization resolves to true after a refusal too.
  if (isHealthDataAvailable()) await requestAuthorization({ toShare: [BODY_MASS], toRead: [BODY_MASS] });
  return getAccess();
}

/** App version 1.0 wrote the key HKSyncIdentifier. */
function readSyncId(metadata: Record<string, unknown>): string {
  return String(metadata.HKMetadataKeySyncIdentifier ?? metadata.HKSyncIdentifier);
}

async function readSamples(startDate: Date, endDate: Date): Promise<StoredWeightSample[]> {
  const ownBundleId = currentAppSource().bundleIdentifier;
  // A limit of 0 returns every sample.
  const samples = await queryQuantitySamples(BODY_MASS, {
    limit: 0,
    unit: "kg",
    ascending: true,
    filter: { date: { startDate, endDate } },
  });
  return samples.map(({ uuid, startDate: sampleDate, quantity, sourceRevision, metadata }) => ({
    id: uuid,
    timeMs: sampleDate.getTime(),
    weightKg: quantity,
    syncId: sourceRevision.source.bundleIdentifier === ownBundleId ? readSyncId(metadata) : null,
  }));
}

async function writeSamples(samples: OwnWeightSample[]): Promise<void> {
  for (const { syncId, timeMs, weightKg } of samples) {
    const time = new Date(timeMs);
    // A higher version replaces the sample. HealthKit ignores the shorter key names in the library's types.
    const metadata = {
      HKMetadataKeySyncIdentifier: syncId,
      HKMetadataKeySyncVersion: Date.now(),
      HKWasUserEntered: true,
    };
    const savedSample = await saveQuantitySample(BODY_MASS, "kg", weightKg, time, time, metadata);
    if (savedSample === undefined) throw new Error("saveQuantitySample returned no sample");
  }
}

export function createHealthStore(): HealthStore {
  return {
    provider: "healthKit",
    getAccess,
    requestAccess,
    readSamples,
    writeSamples,
    deleteSamples: async deletions => {
      const uuids = deletions.flatMap(deletion => deletion.ids);
      if (uuids.length > 0) await deleteObjects(BODY_MASS, { uuids });
    },
    openSettings: async () => void (await openURL("x-apple-health://")),
  };
}
