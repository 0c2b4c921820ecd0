export function DocumentListScreen() {
  return null;
}
