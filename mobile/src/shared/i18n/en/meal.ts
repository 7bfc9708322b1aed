export const meal = {} as const;
