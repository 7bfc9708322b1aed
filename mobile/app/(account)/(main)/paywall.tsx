export { PaywallScreen as default } from "@/features/purchase-subscription";
