export function describeBalance(balanceMinor: number): string {
  if (balanceMinor === 0) {
    return 'Nothing is owed';
  }
  return balanceMinor > 0 ? 'Owed by the company' : 'Owed to the company';
}
