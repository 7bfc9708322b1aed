export { createReminderSettingsStore } from "./model/reminderStores";
export { startReminderScheduling } from "./model/startReminderScheduling";
export { MealReminderRedirect } from "./ui/MealReminderRedirect";
export { MorningReminderRow } from "./ui/MorningReminderRow";
export { RemindersRow } from "./ui/RemindersRow";
export { RemindersScreen } from "./ui/RemindersScreen";
