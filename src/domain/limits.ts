/** Sizes past which input is refused outright, drafts included. */
export const LIMITS = {
  stations: 2000,
  notes: 10_000,
  shortText: 200,
  signature: 20_000,
  /** Keeps a mistyped number storable as an integer count of hundredths. */
  magnitude: 1e9,
  pdfBytes: 20 * 1024 * 1024,
  jsonBytes: 8 * 1024 * 1024,
  /** In one request. The largest log holds about 20,000. */
  jsonValues: 250_000,
  writesPerPush: 2000,
  logsPerPage: 2000,
} as const;
