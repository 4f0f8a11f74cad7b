export const setupTexts = { title: 'Add meter' } as const;
