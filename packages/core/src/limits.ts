const SECOND = 1000;
const MINUTE = 60 * SECOND;
const DAY = 24 * 60 * MINUTE;

/** Amounts are whole VND. */
export const LIMITS = {
  activeOrders: 10,
  orderLines: 50,
  quantity: 99,
  weightKg: 30,
  noteCharacters: 300,
  noteBytes: 16 * 1024,
  collect: { min: 1_000, max: 10_000_000 },
  estimate: { min: 1_000, max: 5_000_000 },
  cashEstimate: 1_000_000,
  receipt: { min: 1, max: 10_000_000 },
  topUp: { min: 10_000, max: 5_000_000 },
  price: { min: 1_000, max: 50_000_000 },
  anyAmount: { min: 0, max: 1_000_000_000_000 },
  releases: 3,
  jobRadiusM: 5_000,
  areaCorners: 5_000,
  areaRadiusM: { min: 100, max: 100_000 },
  productPhotos: 8,
  savedAddresses: 50,
  savedCards: 10,
  pageSize: 100,
  photoBytes: 10 * 1024 * 1024,
  photoPixels: 50_000_000,
} as const;

export const TIMINGS = {
  searchMs: 10 * MINUTE,
  draftMs: 30 * MINUTE,
  priceAnswerMs: 5 * MINUTE,
  positionEveryMs: 5 * SECOND,
  signalLostMs: 60 * SECOND,
  pollWaitMs: 5 * SECOND,
  staleQueuedOrderMs: 10 * MINUTE,
  codeMs: 5 * MINUTE,
  codeResendMs: 60 * SECOND,
  sessionIdleMs: 90 * DAY,
  linkMs: 30 * DAY,
  idempotencyMs: 30 * DAY,
  photoMs: 90 * DAY,
  dayMs: DAY,
} as const;
