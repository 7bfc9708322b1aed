export const legal = {
  advisories: {
    medical: {
      title: "A tracker, not medical advice",
      detail:
        "Targets come from a standard formula. Ask a doctor first if you’re pregnant, breastfeeding or have a medical condition.",
    },
    eating: {
      title: "Take care of yourself",
      detail:
        "If you have a history of disordered eating, counting calories and weighing in can do harm. Please talk to a professional before you use this app.",
    },
    tracking: {
      title: "No ads, no tracking",
      detail: "Your log stays on your phone unless you choose to sync or share it.",
    },
  },
} as const;
