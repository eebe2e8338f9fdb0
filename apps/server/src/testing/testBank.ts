import { CARD_ENTRIES } from '@errand/core';
import type { CardEntry } from '@errand/core';
import type { CardGateway, ChargeRequest, Verdict } from '../ports/gateway';

export type BankMood = 'charge' | 'decline' | 'loseReply' | 'loseRequest' | 'askBank';

/** A gateway that keeps its own books, so that a test can compare them with ours. */
export class TestBank implements CardGateway {
  mood: BankMood = 'charge';
  reachable = true;
  canVoid = true;
  takes = CARD_ENTRIES as readonly CardEntry[];
  readonly requests: ChargeRequest[] = [];
  private readonly charges = new Map<string, { amount: number; verdict: Verdict }>();

  /** All that was taken from cards. */
  get taken() {
    return [...this.charges.values()].reduce(
      (sum, { amount, verdict }) => sum + (verdict.status === 'done' ? amount : 0),
      0,
    );
  }

  confirmAll() {
    for (const charge of this.charges.values()) {
      if (charge.verdict.status === 'pending') charge.verdict = { status: 'done' };
    }
  }

  async charge(request: ChargeRequest) {
    const { key, amount } = request;
    this.requests.push(request);
    if (this.mood === 'loseRequest') throw new Error('The request was lost.');
    const done: Verdict = { status: 'done', cardToken: `token-${key}` };
    const verdicts: Record<string, Verdict> = {
      decline: { status: 'declined', error: 'card_declined' },
      askBank: { status: 'pending', confirmUrl: `https://bank.example/${key}` },
    };
    if (!this.charges.has(key))
      this.charges.set(key, { amount, verdict: verdicts[request.card ? this.mood : 'askBank'] ?? done });
    if (this.mood === 'loseReply') throw new Error('The reply was lost.');
    return this.charges.get(key)!.verdict;
  }

  async lookUp(key: string): Promise<Verdict> {
    if (!this.reachable) throw new Error('The bank is down.');
    return this.charges.get(key)?.verdict ?? { status: 'not_found' };
  }

  async void(key: string) {
    const { status } = await this.lookUp(key);
    if (this.canVoid && (status === 'pending' || status === 'not_found'))
      this.charges.set(key, { amount: 0, verdict: { status: 'voided' } });
    return this.lookUp(key);
  }
}
