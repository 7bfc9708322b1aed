export const onboarding = {
  progress: "Step {{stepNumber}} of {{stepCount}}",
  acceptCaution: "I understand",
  finish: "Start tracking",
  signOut: "Use another account",
  steps: {
    caution: { title: "Before you start", subtitle: "A few questions set your targets. It takes about a minute." },
    unit: { title: "Which units?", subtitle: "You can change this later in Settings." },
    body: { title: "About you", subtitle: "These estimate the energy your body uses at rest." },
    activity: { title: "How active are you?", subtitle: "If you’re between two, choose the lower." },
    goal: { title: "What’s your goal?", subtitle: "Your plan starts from your current weight." },
    rate: { title: "How fast?", subtitle: "A slower pace is easier to keep up." },
    targets: { title: "Your daily targets", subtitle: "A starting point. You can change them at any time." },
  },
  units: {
    kg: { title: "Kilograms", detail: "Height in centimetres" },
    lb: { title: "Pounds", detail: "Height in feet and inches" },
  },
} as const;
