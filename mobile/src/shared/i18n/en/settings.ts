export const settings = {
  title: "Settings",
  sections: { plan: "Your plan", preferences: "Preferences", data: "Your data", account: "Account" },
  appearance: { title: "Appearance", system: "System", light: "Light", dark: "Dark" },
  about: { title: "About", version: "Version {{version}}" },
} as const;
