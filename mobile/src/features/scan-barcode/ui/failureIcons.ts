export const FAILURE_ICONS = { offline: "cloud-offline-outline", busy: "hourglass-outline" } as const;
