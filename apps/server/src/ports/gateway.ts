import type { CardEntry, CardError, NewCard } from '@errand/core';

export interface ChargeRequest {
  /** Our charge's id. The gateway charges at most once for each key, and never after voiding it. */
  key: string;
  amount: number;
  /** Without one, the gateway asks for it on its own page. */
  card?: NewCard | { token: string };
  /** Where the gateway's page, or the bank's, sends the customer afterwards. */
  returnUrl: string;
  /** A request to it makes Errand look this charge up. */
  callbackUrl: string;
}

export type Verdict =
  | { status: 'done'; /** For a card that asked to be saved. */ cardToken?: string }
  | { status: 'pending'; /** The page where the customer pays or confirms. */ confirmUrl?: string }
  | { status: 'declined'; error: CardError }
  | { status: 'voided' }
  | { status: 'not_found' };

/** How long an adapter may wait for any answer. */
export const GATEWAY_TIMEOUT_MS = 30_000;

/** A call that throws has an unknown outcome. What it throws must not hold the card. */
export interface CardGateway {
  takes: readonly CardEntry[];
  charge(request: ChargeRequest): Promise<Verdict>;
  lookUp(key: string): Promise<Verdict>;
  /** Stops a charge that is not done, even one not seen yet. Answers `done` if it is too late, and `pending` if it cannot. */
  void(key: string): Promise<Verdict>;
}
