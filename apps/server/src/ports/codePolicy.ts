import type { Config, Lang } from '@errand/core';

export type SignInMethod = Config['signInMethods'][number];

/** Sends a code to a phone number in E.164, or to an e-mail address. */
export type CodeSender = (to: string, code: string, lang: Lang) => Promise<void>;

export type CodePolicy =
  | { kind: 'sent'; senders: Partial<Record<SignInMethod, CodeSender>> }
  | { kind: 'fixed'; code: string }
  | { kind: 'any' };

export function signInMethods(policy: CodePolicy): SignInMethod[] {
  return (['phone', 'email'] as const).filter((method) => policy.kind !== 'sent' || policy.senders[method]);
}
