export { startReminderScheduling } from "./model/startReminderScheduling";
export { RemindersRow } from "./ui/RemindersRow";
export { RemindersScreen } from "./ui/RemindersScreen";
