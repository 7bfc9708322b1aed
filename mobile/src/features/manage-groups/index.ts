export { CreateGroupScreen } from "./ui/CreateGroupScreen";
export { InvitationSection } from "./ui/InvitationSection";
export { JoinGroupScreen } from "./ui/JoinGroupScreen";
export { LeaveGroupButton, MembersSection } from "./ui/MembersSection";
export { WeightSharingSection } from "./ui/WeightSharingSection";
