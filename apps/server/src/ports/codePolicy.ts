import type { Channel, Senders } from './senders';

export type SignInMethod = Channel;

export type CodePolicy = { kind: 'sent' } | { kind: 'fixed'; code: string } | { kind: 'any' };

export function signInMethods(policy: CodePolicy, senders: Senders): SignInMethod[] {
  return (['phone', 'email'] as const).filter((method) => policy.kind !== 'sent' || senders[method]);
}
