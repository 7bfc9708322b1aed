export { defineNudgeBackgroundTask } from "./model/nudgeBackgroundTask";
export { startNudgeListener } from "./model/startNudgeListener";
export { NudgeButton } from "./ui/NudgeButton";
export { NudgePermissionNotice } from "./ui/NudgePermissionNotice";
export { ReceivedNudgeCard } from "./ui/ReceivedNudgeCard";
