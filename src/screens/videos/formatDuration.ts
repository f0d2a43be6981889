/** Returns "3:05" for 185 seconds. */
export function formatDuration(totalSeconds: number): string {
  const wholeSeconds = Math.floor(totalSeconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}
