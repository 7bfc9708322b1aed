export const barcode = {} as const;
