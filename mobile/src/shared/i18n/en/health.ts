export const health = {
  names: { healthKit: "Apple Health", healthConnect: "Health Connect" },
  detail: "Save weigh-ins and fill missed mornings",
  progress_one: "Saving {{formattedCount}} weigh-in…",
  progress_other: "Saving {{formattedCount}} weigh-ins…",
  denied: {
    healthKit:
      "Sync is off because Steadyplate isn’t allowed to save weight. Allow it in Health under your profile › Apps, then turn this on again.",
    healthConnect:
      "Sync is off because Steadyplate isn’t allowed to read and write weight. Allow both under App permissions in Health Connect, then turn this on again.",
  },
  unavailable: "{{name}} isn’t available on this phone.",
  updateRequired: "Install or update {{name}}, then turn this on again.",
  failed: "The last sync didn’t finish. Your weigh-ins are safe, and it will be tried again.",
  noOtherSamples:
    "No readings from other apps in the last {{dayCount}} days. If you expected some, check that Steadyplate can read weight in {{name}}.",
  open: "Open {{name}}",
  install: "Get {{name}}",
} as const;
