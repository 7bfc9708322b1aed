export {
  canStartCheckIn,
  getCheckInLockReason,
  getFeatureLockReason,
  getNextCheckInDate,
  getWeighInPadLockReason,
  type CheckInHistory,
  type LockReason,
} from "./model/accessRules";
export { createPaywallRequestStore, useRunWhenUnlocked } from "./model/paywallRequestStore";
export {
  checkIsSubscriber,
  createSubscriptionStore,
  createUnconfirmedExpiryStore,
  useIsSubscriber,
} from "./model/subscriptionStore";
