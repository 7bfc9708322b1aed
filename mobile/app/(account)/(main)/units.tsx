export { UnitsScreen as default } from "@/widgets/settings";
