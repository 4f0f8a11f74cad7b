export const meterSettingsTexts = { title: '' } as const;
