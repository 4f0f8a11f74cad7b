export const wiringTexts = {} as const;
