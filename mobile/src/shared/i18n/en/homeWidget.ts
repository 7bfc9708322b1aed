export const homeWidget = {} as const;
