const SECOND = 1000;
const MINUTE = 60 * SECOND;
const DAY = 24 * 60 * MINUTE;

/** Amounts are whole VND. */
export const LIMITS = {
  activeOrders: 10,
  orderLines: 50,
  suppliers: 3,
  dropoffs: 10,
  lineNoteCharacters: 100,
  messageCharacters: 500,
  quantity: 99,
  weightKg: 30,
  noteCharacters: 300,
  noteBytes: 16 * 1024,
  collect: { min: 1_000, max: 10_000_000 },
  estimate: { min: 1_000, max: 5_000_000 },
  cashEstimate: 1_000_000,
  receipt: { min: 1, max: 10_000_000 },
  topUp: { min: 10_000, max: 5_000_000 },
  withdrawal: { min: 10_000, max: 1_000_000_000 },
  price: { min: 1_000, max: 50_000_000 },
  anyAmount: { min: 0, max: 1_000_000_000_000 },
  tip: { min: 1_000, max: 500_000 },
  releases: 3,
  /** For each person on one order. */
  reports: 20,
  claims: 30,
  /** A hand-over further than this from its pin asks the courier to confirm. */
  handOverM: 500,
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
  transferMs: 30 * MINUTE,
  priceAnswerMs: 5 * MINUTE,
  /** For the customer's choice after a failed hand-over. */
  decisionMs: 10 * MINUTE,
  silentMs: 5 * MINUTE,
  /** After leaving a job, a courier may still file a receipt or a report. */
  lateFilingMs: DAY,
  /** After an order ends, its customer and courier can still write to each other. */
  messagesMs: 60 * MINUTE,
  tipMs: 7 * DAY,
  /** For a gift's receiver to give an address. */
  addressMs: 7 * DAY,
  windowMs: 60 * MINUTE,
  windowStepMs: 30 * MINUTE,
  /** A scheduled search starts this long, plus the ride, before its window. */
  searchLeadMs: 20 * MINUTE,
  scheduleAheadMs: 30 * DAY,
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
