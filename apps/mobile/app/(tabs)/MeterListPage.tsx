export function MeterListPage() {
  return null;
}
