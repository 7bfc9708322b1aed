export { RemindersScreen as default } from "@/features/schedule-reminders";
