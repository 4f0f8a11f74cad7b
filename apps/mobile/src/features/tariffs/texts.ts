export const tariffsTexts = {} as const;
