import type { CardError, NewCard } from '@errand/core';

export interface ChargeRequest {
  /** Our charge's id. The gateway charges at most once for each key, and never after voiding it. */
  key: string;
  amount: number;
  card: NewCard | { token: string };
}

export type Verdict =
  | { status: 'done'; /** For a card that asked to be saved. */ cardToken?: string }
  | { status: 'pending'; /** The page where the bank confirms. */ confirmUrl?: string }
  | { status: 'declined'; error: CardError }
  | { status: 'voided' }
  | { status: 'not_found' };

/** How long an adapter may wait for any answer. */
export const GATEWAY_TIMEOUT_MS = 10_000;

/** A call that throws has an unknown outcome. What it throws must not hold the card. */
export interface CardGateway {
  charge(request: ChargeRequest): Promise<Verdict>;
  lookUp(key: string): Promise<Verdict>;
  /** Stops a charge that is not done, even one not seen yet. Answers `done` if it is too late. */
  void(key: string): Promise<Verdict>;
}
