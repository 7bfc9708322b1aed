export const reminders = {
  title: "Reminders",
  channels: { reminders: "Reminders", nudges: "Nudges from partners" },
  summary: { off: "Off", on: "{{count}} on", blocked: "Notifications are turned off" },
  names: { morning: "Morning weigh-in", breakfast: "Breakfast", lunch: "Lunch", dinner: "Dinner", snack: "Snack" },
  timeRow: "Remind me at",
  timeTitle: "{{name}} time",
  weightSection: "Weight",
  weightHint: "Skipped once you’ve weighed in that day.",
  weeklyWeightHint: "Pauses until Monday once you’ve checked in.",
  mealSection: "Meals",
  mealHint: "Skipped if you logged food in the hour before.",
  lockedMealHint: "Meal reminders come with the food log, which needs a subscription.",
  denied:
    "Notifications are turned off for Steadyplate, so reminders can’t reach you. Allow them in your phone’s settings.",
  exactAlarms: {
    section: "Timing",
    title: "Get reminders on time",
    detail: "Android can deliver them late unless you allow Alarms & reminders.",
  },
  notifications: {
    morning: { title: "Good morning", body: "Step on the scale when you’re ready." },
    breakfast: { title: "Having breakfast?", body: "Take a moment to log it." },
    lunch: { title: "Having lunch?", body: "Take a moment to log it." },
    dinner: { title: "Having dinner?", body: "Take a moment to log it." },
    snack: { title: "Having a snack?", body: "Take a moment to log it." },
  },
} as const;
