export { startPurchaseRecovery } from "./model/startPurchaseRecovery";
export { startSubscriptionSync } from "./model/startSubscriptionSync";
export { PaywallScreen } from "./ui/PaywallScreen";
export { RestorePurchasesRow } from "./ui/RestorePurchasesRow";
export { SubscriptionRow } from "./ui/SubscriptionRow";
