export { TargetsScreen as default } from "@/features/edit-targets";
