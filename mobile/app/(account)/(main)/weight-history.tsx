export { WeightHistoryScreen as default } from "@/features/record-weigh-in";
