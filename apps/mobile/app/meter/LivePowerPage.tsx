export function LivePowerPage() {
  return null;
}
