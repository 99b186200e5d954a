import { useFormat } from '../common/useFormat';

/** Returns a function that formats metres as '0.8 km' or '24 km'. */
export function useFormatDistance(): (distanceMeters: number) => string {
  const { formatNumber } = useFormat();
  return (distanceMeters) => {
    const distanceKm = Math.max(distanceMeters / 1_000, 0.1);
    const digitCount = distanceKm < 10 ? 1 : 0;
    return `${formatNumber(distanceKm, { minimumFractionDigits: digitCount, maximumFractionDigits: digitCount })}\u00A0km`;
  };
}
