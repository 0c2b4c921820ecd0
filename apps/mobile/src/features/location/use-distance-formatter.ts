import { useFormatters } from '../../formatting/use-formatters';

/** Returns the function that formats metres as kilometres with at most one decimal. */
export function useDistanceFormatter(): (distanceM: number) => string {
  const { formatQty } = useFormatters();
  return (distanceM) => `${formatQty(Math.round(distanceM / 100) / 10)} km`;
}
