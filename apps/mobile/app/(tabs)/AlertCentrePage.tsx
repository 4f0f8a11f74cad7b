export function AlertCentrePage() {
  return null;
}
