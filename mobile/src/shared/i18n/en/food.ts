export const food = {} as const;
