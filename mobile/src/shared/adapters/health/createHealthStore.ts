import { parseISO } from "date-fns/parseISO";
import { applicationId } from "expo-application";
import { openURL } from "expo-linking";
import { Platform } from "react-native";
import {
  deleteRecordsByUuids,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  openHealthConnectSettings,
  readRecords,
  RecordingMethod,
  type RecordResult,
  requestPermission,
  SdkAvailabilityStatus,
} from "react-native-health-connect";

import type {
  HealthAccess,
  HealthStore,
  OwnWeightSample,
  SampleDeletion,
  StoredWeightSample,
} from "../../services/healthStore";

const ACCESS_TYPES = ["read", "write"] as const;
const ANDROID_14_API_LEVEL = 34;
const PLAY_STORE_URL = "https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata";

async function getAccess(): Promise<HealthAccess> {
  const sdkStatus = await getSdkStatus();
  if (sdkStatus === SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED) return "updateRequired";
  if (sdkStatus !== SdkAvailabilityStatus.SDK_AVAILABLE || !(await initialize())) return "unavailable";
  const grantedTypes = (await getGrantedPermissions())
    .filter(permission => permission.recordType === "Weight")
    .map(permission => permission.accessType);
  return ACCESS_TYPES.every(accessType => grantedTypes.includes(accessType)) ? "granted" : "denied";
}

async function requestAccess(): Promise<HealthAccess> {
  const access = await getAccess();
  if (access !== "denied") return access;
  await requestPermission(ACCESS_TYPES.map(accessType => ({ accessType, recordType: "Weight" })));
  return getAccess();
}

function parseRecord({ time, weight, metadata }: RecordResult<"Weight">): StoredWeightSample {
  const id = metadata?.id ?? "";
  const isOwnRecord = metadata?.dataOrigin === applicationId;
  return {
    id,
    timeMs: parseISO(time).getTime(),
    weightKg: weight.inKilograms,
    syncId: isOwnRecord ? (metadata?.clientRecordId ?? id) : null,
  };
}

async function readSamples(startTime: Date, endTime: Date): Promise<StoredWeightSample[]> {
  const samples: StoredWeightSample[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords("Weight", {
      timeRangeFilter: { operator: "between", startTime: startTime.toISOString(), endTime: endTime.toISOString() },
      ascendingOrder: true,
      pageToken,
    });
    samples.push(...page.records.map(parseRecord));
    pageToken = page.pageToken;
  } while (pageToken);
  return samples;
}

async function writeSamples(samples: OwnWeightSample[]): Promise<void> {
  if (samples.length === 0) return;
  await insertRecords(
    samples.map(({ syncId, timeMs, weightKg }) => ({
      recordType: "Weight",
      time: new Date(timeMs).toISOString(),
      weight: { value: weightKg, unit: "kilograms" },
      // The higher clientRecordVersion wins between records with the same clientRecordId.
      metadata: {
        clientRecordId: syncId,
        clientRecordVersion: Date.now(),
        recordingMethod: RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY,
      },
    })),
  );
}

/** Health Connect throws a RemoteException for an unknown id, which the library reports as UNDERLYING_ERROR. */
function ignoreUnknownId(error: { code?: string }): void {
  if (error.code !== "UNDERLYING_ERROR") throw error;
}

async function deleteSamples(deletions: SampleDeletion[]): Promise<void> {
  const readableSyncIds = deletions.filter(({ ids }) => ids.length > 0).map(({ syncId }) => syncId);
  if (readableSyncIds.length > 0) await deleteRecordsByUuids("Weight", [], readableSyncIds);
  if (Number(Platform.Version) >= ANDROID_14_API_LEVEL) return;
  // Earlier versions do not return the app's own old records. Each has its own call, as an unknown id fails a batch.
  for (const { syncId } of deletions.filter(({ ids }) => ids.length === 0)) {
    await deleteRecordsByUuids("Weight", [], [syncId]).catch(ignoreUnknownId);
  }
}

export function createHealthStore(): HealthStore {
  return {
    provider: "healthConnect",
    getAccess,
    requestAccess,
    readSamples,
    writeSamples,
    deleteSamples,
    openSettings: async () => {
      if ((await getAccess()) === "updateRequired") await openURL(PLAY_STORE_URL);
      else openHealthConnectSettings();
    },
  };
}
