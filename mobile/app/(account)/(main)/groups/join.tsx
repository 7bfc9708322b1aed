export { JoinGroupScreen as default } from "@/features/manage-groups";
