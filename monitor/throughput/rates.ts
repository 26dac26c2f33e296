/** Per-second rate of a counter. Null without a baseline, or when the counter was reset. */
export function computeRate(
  current: number,
  previous: number | undefined,
  elapsedSeconds: number,
): number | null {
  if (previous === undefined || current < previous || elapsedSeconds <= 0) return null;
  return (current - previous) / elapsedSeconds;
}
