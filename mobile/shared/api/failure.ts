import type { Reason, RefusalBody } from '@daily-wisdom/core/contracts/refusal';

/** The closed set of things that can go wrong. Each has a message under `errors` in the locales. */
export type FailureCode = Reason | 'offline' | 'timeout' | 'store_unavailable' | 'unexpected';

export class Failure extends Error {
  constructor(
    readonly code: FailureCode,
    readonly facts: Omit<RefusalBody, 'reason'> = {},
  ) {
    super(code);
  }
}

export function failureOf(error: unknown): Failure {
  return error instanceof Failure ? error : new Failure('unexpected');
}
