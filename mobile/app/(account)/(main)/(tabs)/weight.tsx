export { WeightScreen as default } from "@/widgets/weight";
