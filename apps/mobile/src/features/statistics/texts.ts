export const statisticsTexts = {} as const;
