/** Returns the part of a return's total that the original's unpaid amount before the return, `dueMinor`, does not absorb. */
export function calculateRefund(returnTotalMinor: number, dueMinor: number): number {
  return Math.max(returnTotalMinor - Math.max(dueMinor, 0), 0);
}
