export function LocationBanner() {
  return null;
}
