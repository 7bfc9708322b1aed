export const homeWidget = {
  weighIn: "Weigh in",
  signIn: "Sign in",
  trend: "Trend {{weight}}",
  average: "Average {{weight}}",
  noTrend: "No trend yet",
  streak: { day: "{{count}}-day streak", week: "{{count}}-week streak" },
  noStreak: "Start a streak",
  status: {
    onPace: "On pace",
    goalReached: "At goal",
    behindPlan: "Behind plan",
    wrongDirection: "Off course",
    outOfRange: "Out of range",
  },
  pace: "{{change}} a week",
  forecast: "{{pace}} · Arrival: {{arrival}}",
} as const;
