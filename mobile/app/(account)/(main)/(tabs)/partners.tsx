export { PartnersScreen as default } from "@/widgets/partners";
