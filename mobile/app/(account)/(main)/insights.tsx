export { InsightsScreen as default } from "@/widgets/insights";
