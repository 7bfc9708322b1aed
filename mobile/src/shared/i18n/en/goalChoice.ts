export const goalChoice = {
  title: "Which goal do you want to keep?",
  message: "Its targets and body details come with it. Your weigh-ins and meals are kept either way.",
  thisPhone: "This phone’s goal",
  summary: "{{goal}} · {{energy}} a day\nStarted {{date}}",
} as const;
