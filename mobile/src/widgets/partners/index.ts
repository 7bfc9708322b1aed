export { GroupScreen } from "./ui/GroupScreen";
export { PartnersScreen } from "./ui/PartnersScreen";
