/** `PR-0007 · Printer · HQ`. Absent parts are skipped. */
export function joinDetails(
  parts: (string | false | null | undefined)[],
): string {
  return parts.filter(Boolean).join(' · ');
}
