const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  importRows: 5000,
  importBytes: 20 * MEGABYTE,
  /** A preview that nobody commits is deleted after this. */
  importPreviewHours: 24,
  photosPerRecord: 30,
  photoBytes: 25 * MEGABYTE,
  photoPixels: 64_000_000,
  /** The phone cuts a photo's longer side to this before storing it. */
  photoEdge: 2048,
  /** A PDF's photos are made smaller to stay within this, so that it can be mailed. */
  reportBytes: 5_000_000,
  vehiclesPerBooking: 50,
  linesPerQuote: 200,
  jsonBytes: MEGABYTE,
  /** A connection on which no byte moves for this long is closed. */
  idleSeconds: 60,
  /** For each person. A driver who reports a problem for each car at each stop of a long day stays far below. */
  commentsPerHour: 300,
  problemsPerHour: 250,
  /** For each organisation: invites to colleagues and partners, and password links. */
  invitesPerHour: 150,
  pageItems: 200,
  yardVehicles: 5000,
  /** Counts stop one past this, and the app shows "999+". */
  count: 999,
} as const;
