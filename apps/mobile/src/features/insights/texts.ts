export const insightsTexts = {} as const;
