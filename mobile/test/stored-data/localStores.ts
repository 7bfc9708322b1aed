import { createDayDigestStore } from "@/entities/food/model/dayDigests";
import { createGroupStore, createSharedDayStore } from "@/entities/group/model/groupStore";
import { createMembershipEditStore } from "@/entities/group/model/membershipEditStore";
import { createAppearanceStore } from "@/entities/preferences/model/appearanceStore";
import { createPendingFileStore } from "@/entities/progress-photo/model/pendingFileStore";
import { createSubscriptionStore, createUnconfirmedExpiryStore } from "@/entities/subscription/model/subscriptionStore";
import { createClockOffsetStore } from "@/entities/sync/model/hybridClock";
import { createSyncStateMirrorStore, createSyncStateStore } from "@/entities/sync/model/syncStateStore";
import { createUnfinishedRestoreStore } from "@/features/back-up-account/model/useUnfinishedRestorePrompt";
import { createKnownAccountStore } from "@/features/delete-account/model/knownAccounts";
import { createRecipeDraftStore } from "@/features/edit-recipe/model/recipeDraftStore";
import { createUnansweredScanStore } from "@/features/estimate-meal/model/lostScans";
import { createScanConsentStore } from "@/features/estimate-meal/model/scanConsent";
import { createScanDraftStore } from "@/features/estimate-meal/model/scanDraft";
import { createScanQuotaStore } from "@/features/estimate-meal/model/scanQuotaStore";
import { createWeightSharingStore } from "@/features/publish-shared-days/model/weightSharingStore";
import { createWriteQueueStore } from "@/features/publish-shared-days/model/writeQueueStore";
import { createLastReceiptStore, createOpenPurchaseStore } from "@/features/purchase-subscription/model/openPurchase";
import { createCameraSettingsStore } from "@/features/record-progress-photo/model/useCameraSettings";
import { createReceivedNudgeStore } from "@/features/send-nudge/model/receivedNudges";
import { createSentNudgeStore } from "@/features/send-nudge/model/useSendNudge";
import { createSentCodeStore } from "@/features/sign-in/model/useSentCode";
import { createNewerRecordIdStore } from "@/features/sync-cloud/model/applyRecords";
import { createOutboxStore } from "@/features/sync-cloud/model/outboxStore";
import { createDeferredRecordStore } from "@/features/sync-cloud/model/reconcileSetups";
import { createStampStore } from "@/features/sync-cloud/model/stampStore";
import { createSyncOfferDismissedStore } from "@/features/sync-cloud/model/useSyncPrompts";
import { createPendingDateStore, createSyncSettingStore } from "@/features/sync-health/model/healthSyncStores";
import { createLastImportStore } from "@/features/transfer-csv/model/lastImportStore";
import { createFormDraftStore } from "@/shared/storage/formDraftStore";
import { createOnboardingDraftStore } from "@/widgets/onboarding/model/onboardingDraft";

/** The factories that `PERSISTED_STORES.local` names without importing them. */
export const LOCAL_STORES = [
  createAppearanceStore,
  createCameraSettingsStore,
  createClockOffsetStore,
  createDayDigestStore,
  createDeferredRecordStore,
  createFormDraftStore,
  createGroupStore,
  createKnownAccountStore,
  createLastReceiptStore,
  createLastImportStore,
  createMembershipEditStore,
  createNewerRecordIdStore,
  createOnboardingDraftStore,
  createOpenPurchaseStore,
  createOutboxStore,
  createPendingDateStore,
  createPendingFileStore,
  createReceivedNudgeStore,
  createRecipeDraftStore,
  createScanConsentStore,
  createScanDraftStore,
  createScanQuotaStore,
  createSentCodeStore,
  createSentNudgeStore,
  createSharedDayStore,
  createStampStore,
  createSubscriptionStore,
  createSyncOfferDismissedStore,
  createSyncSettingStore,
  createSyncStateMirrorStore,
  createSyncStateStore,
  createUnansweredScanStore,
  createUnconfirmedExpiryStore,
  createUnfinishedRestoreStore,
  createWeightSharingStore,
  createWriteQueueStore,
];
