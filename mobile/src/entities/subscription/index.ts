export {
  canStartCheckIn,
  findOtherCheckInDate,
  getCheckInLockReason,
  getFeatureLockReason,
  getNextCheckInDate,
  getWeighInPadLockReason,
  type CheckInHistory,
  type LockReason,
} from "./model/accessRules";
export { getCheckInHistory, useCheckInHistory } from "./model/checkInHistory";
export { createPaywallRequestStore, useRunWhenUnlocked } from "./model/paywallRequestStore";
export {
  checkIsSubscriber,
  createSubscriptionStore,
  createUnconfirmedExpiryStore,
  useIsSubscriber,
  useIsSubscriptionPending,
} from "./model/subscriptionStore";
export { formatNextFreeDate } from "./model/formatNextFreeDate";
