export const meterListTexts = {} as const;
