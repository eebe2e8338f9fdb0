import type { AccountUse, InputFault, InputIssue, RefusalCode } from '@errand/core';

/** A request that is answered with a 4xx. Thrown inside a transaction, it also rolls that back. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    readonly details?: {
      amount?: number;
      retryAfterS?: number;
      cause?: AccountUse;
      [detail: string]: unknown;
    },
  ) {
    super(code);
  }
}

export class InvalidInput extends Refusal {
  constructor(readonly issues: readonly InputIssue[]) {
    super('invalid_input');
  }
}

export function invalidField(path: string, message: InputFault): InvalidInput {
  return new InvalidInput([{ path: [path], message }]);
}

export function found<Row>(row: Row | undefined): Row {
  if (row === undefined) throw new Refusal('not_found');
  return row;
}
