/** Returns the stored form of an instant: `2027-03-14T15:00:00.000Z`. */
export function toTimestamp(instantMs: number): string {
  return new Date(instantMs).toISOString();
}
