import type { Channel, Senders } from './senders';

export type SignInMethod = Channel;

/** Unless the operator says otherwise: codes by SMS to numbers that have no account, from everywhere together. */
export const SMS_SIGN_UPS_PER_HOUR = 2000;

export type CodePolicy =
  { kind: 'sent'; smsSignUpsPerHour?: number } | { kind: 'fixed'; code: string } | { kind: 'any' };

export function signInMethods(policy: CodePolicy, senders: Senders): SignInMethod[] {
  return (['phone', 'email'] as const).filter((method) => policy.kind !== 'sent' || senders[method]);
}
