export const reminders = {
  channels: { reminders: "Reminders", nudges: "Nudges from partners" },
} as const;
