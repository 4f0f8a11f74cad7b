export const energyTexts = {} as const;
