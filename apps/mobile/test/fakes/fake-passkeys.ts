export function createFakePasskeys() {
  return {};
}
