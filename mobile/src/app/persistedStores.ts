import { createProgressPhotoStore } from "@/entities/progress-photo";
import { createRestartAnsweredStore } from "@/entities/weight";
import { createReminderSettingsStore } from "@/features/schedule-reminders";
import { createDeletedDateStore } from "@/features/sync-health";
import type { PersistedStores } from "@/shared/account";

import { SYNCED_STORES } from "./syncedStores";

export const PERSISTED_STORES: PersistedStores = {
  synced: SYNCED_STORES,
  backedUp: [createProgressPhotoStore, createReminderSettingsStore, createRestartAnsweredStore, createDeletedDateStore],
  local: [
    "createAppearanceStore",
    "createCameraSettingsStore",
    "createClockOffsetStore",
    "createDayDigestStore",
    "createDeferredRecordStore",
    "createFormDraftStore",
    "createGroupStore",
    "createKnownAccountStore",
    "createLastReceiptStore",
    "createLastImportStore",
    "createMembershipEditStore",
    "createNewerRecordIdStore",
    "createOnboardingDraftStore",
    "createOpenPurchaseStore",
    "createOutboxStore",
    "createPendingDateStore",
    "createPendingFileStore",
    "createReceivedNudgeStore",
    "createRecipeDraftStore",
    "createScanConsentStore",
    "createScanDraftStore",
    "createScanQuotaStore",
    "createSentCodeStore",
    "createSentNudgeStore",
    "createSharedDayStore",
    "createStampStore",
    "createSubscriptionStore",
    "createSyncOfferDismissedStore",
    "createSyncSettingStore",
    "createSyncStateMirrorStore",
    "createSyncStateStore",
    "createUnansweredScanStore",
    "createUnconfirmedExpiryStore",
    "createUnfinishedRestoreStore",
    "createWeightSharingStore",
    "createWriteQueueStore",
  ],
};
