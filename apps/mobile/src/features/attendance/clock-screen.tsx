export function ClockScreen() {
  return null;
}
