export function TariffPage() {
  return null;
}
