/** Joins the non-empty parts of a detail line: "Paris · Weekdays". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join('\u00a0· ');
}
