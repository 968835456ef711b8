export const round = (figure: number) => Math.round(figure * 10) / 10;

export function percentiles(times: number[]) {
  const sorted = times.toSorted((a, b) => a - b);
  const at = (share: number) => round(sorted[Math.ceil(share * sorted.length) - 1] ?? NaN);
  return { p50Ms: at(0.5), p99Ms: at(0.99) };
}
