export const accountTexts = { title: '' } as const;
