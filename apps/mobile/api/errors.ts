import { refusalSchema, refusalText, type RefusalCode } from '@errand/core';
import { t } from '@lingui/core/macro';

import { currentLang } from '@/lib/i18n';

/** A request that did not succeed. Without a `status`, the server was never heard from. */
export class ApiError extends Error {
  readonly status: number | undefined;
  readonly code: RefusalCode | undefined;
  readonly details: Record<string, unknown> | undefined;

  constructor(status: number | undefined, body: unknown) {
    const refusal = refusalSchema.safeParse(body).data;
    super(refusal?.message);
    this.name = 'ApiError';
    this.status = status;
    this.code = refusal?.code as RefusalCode | undefined;
    this.details = refusal?.details;
  }
}

export function isUnreachable(error: unknown): boolean {
  return error instanceof ApiError && error.status === undefined;
}

/** The same request may succeed later, and may already have had its effect. */
export function isRetryable(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  const { status } = error;
  return status === undefined || status === 408 || status === 429 || status >= 500;
}

/** The server's final no, of any kind or with one of the given codes. */
export function isRefusal(error: unknown, ...codes: RefusalCode[]): error is ApiError {
  if (!(error instanceof ApiError) || isRetryable(error)) return false;
  return codes.length === 0 || codes.some((code) => code === error.code);
}

export function errorText(error: unknown): string {
  if (isUnreachable(error)) return t`Errand cannot be reached. Check your connection and try again.`;
  return error instanceof ApiError && error.code ? error.message : refusalText('server_error', currentLang());
}
