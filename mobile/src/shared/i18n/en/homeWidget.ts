export const homeWidget = {
  weighIn: "Weigh in",
  signIn: "Sign in",
  trend: "Trend {{weight}}",
  noTrend: "No trend yet",
  streak: "{{count}}-day streak",
  noStreak: "Start a streak",
} as const;
