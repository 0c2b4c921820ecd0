export function createFakeMaps() {
  return {};
}
