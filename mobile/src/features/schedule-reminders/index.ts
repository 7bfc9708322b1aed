export { startReminderScheduling } from "./model/startReminderScheduling";
export { MealReminderRedirect } from "./ui/MealReminderRedirect";
export { RemindersRow } from "./ui/RemindersRow";
export { RemindersScreen } from "./ui/RemindersScreen";
