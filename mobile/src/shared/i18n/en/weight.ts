export const weight = {
  status: {
    insufficientData: "Building trend",
    goalReached: "Goal reached",
    behindPlan: "Behind plan",
    wrongDirection: "Moving the wrong way",
    outOfRange: "Outside your range",
    onPace: "On pace",
  },
} as const;
