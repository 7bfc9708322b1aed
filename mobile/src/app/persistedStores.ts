import { createDayMarkStore, createFoodEntryStore, createOwnFoodStore, createSavedMealStore } from "@/entities/food";
import { createPlanStore, createProfileStore } from "@/entities/profile";
import { createProgressPhotoStore } from "@/entities/progress-photo";
import { createFiberTargetStore, createTargetsStore } from "@/entities/targets";
import { createDismissedMilestoneStore, createRestartAnsweredStore, createWeighInStore } from "@/entities/weight";
import { createAnsweredWeekStore } from "@/features/review-week";
import { createReminderSettingsStore } from "@/features/schedule-reminders";
import { createDeletedDateStore } from "@/features/sync-health";
import type { PersistedStores } from "@/shared/account";

export const PERSISTED_STORES: PersistedStores = {
  synced: [
    createProfileStore,
    createPlanStore,
    createTargetsStore,
    createFiberTargetStore,
    createWeighInStore,
    createOwnFoodStore,
    createSavedMealStore,
    createFoodEntryStore,
    createDayMarkStore,
    createAnsweredWeekStore,
    createDismissedMilestoneStore,
  ],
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
