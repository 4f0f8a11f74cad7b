export function MeterSettingsPage() {
  return null;
}
