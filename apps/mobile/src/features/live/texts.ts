export const liveTexts = {} as const;
