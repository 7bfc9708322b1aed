export { MealReminderRedirect as default } from "@/features/schedule-reminders";
