import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { REASONS, type Reason, type RefusalBody } from '@daily-wisdom/core/contracts/refusal';
import { causeOf } from '../cause';

const STATUS: Record<Reason, number> = {
  invalid_request: 400,
  too_short: 400,
  too_long: 400,
  invalid_email: 400,
  invalid_code: 400,
  sign_in_failed: 401,
  unauthorized: 401,
  premium_required: 402,
  forbidden: 403,
  not_found: 404,
  purchase_taken: 409,
  contact_details: 422,
  purchase_invalid: 422,
  rate_limited: 429,
  daily_limit: 429,
  monthly_limit: 429,
  post_limit: 429,
  answer_failed: 503,
  mail_unavailable: 503,
  unavailable: 503,
};

/** Thrown anywhere under a route to say no, with the status that belongs to the reason. */
export class Refusal extends Error {
  readonly body: RefusalBody;

  constructor(reason: Reason, more: Omit<RefusalBody, 'reason'> = {}) {
    super(reason);
    this.body = { reason, ...more };
  }
}

const FOREIGN_KEY_VIOLATION = '23503';
/** SQL states that a retry can cure (lost connection, deadlock, overload, shutdown); socket errors. */
const OUTAGE_CODE = /^(08|40|53|57|E[A-Z_]+$)/;
/** The driver gives these no code. */
const OUTAGE_MESSAGE = /connection (terminated|error)|timeout/i;

function refusalFor(error: FastifyError): Refusal | null {
  if (error instanceof Refusal) return error;
  const [issue] = error.validation ?? [];
  if (issue) {
    const reason = REASONS.find((known) => known === issue.message) ?? 'invalid_request';
    return new Refusal(reason, { field: issue.instancePath.split('/')[1] || undefined });
  }
  const cause = causeOf(error);
  // The account or message was deleted while this request was on its way.
  if (cause.code === FOREIGN_KEY_VIOLATION) return new Refusal('not_found');
  const isOutage = cause.code ? OUTAGE_CODE.test(cause.code) : OUTAGE_MESSAGE.test(cause.message);
  return isOutage ? new Refusal('unavailable') : null;
}

/** Gives every failure the shape `{reason}`. */
export function replyToError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  if (error.statusCode && error.statusCode < 500 && !error.validation) {
    const reason = error.statusCode === 413 ? 'too_long' : 'invalid_request';
    reply.code(error.statusCode).send({ reason });
    return;
  }
  const refusal = refusalFor(error);
  const status = refusal ? STATUS[refusal.body.reason] : 500;
  if (status >= 500 && !(error instanceof Refusal))
    request.log.error({ err: error }, 'request failed');
  reply.code(status).send(refusal?.body ?? { reason: 'unavailable' });
}
