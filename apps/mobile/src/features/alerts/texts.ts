export const alertsTexts = { title: '' } as const;
