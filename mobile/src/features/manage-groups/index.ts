export { CreateGroupScreen } from "./ui/CreateGroupScreen";
export { InvitationSection } from "./ui/InvitationSection";
export { JoinGroupScreen } from "./ui/JoinGroupScreen";
export { LeaveGroupButton } from "./ui/LeaveGroupButton";
export { MembersSection } from "./ui/MembersSection";
export { WeightSharingSection } from "./ui/WeightSharingSection";
