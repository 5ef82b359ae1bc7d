import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';
import { causeOf } from '../cause';

/** One line a request, naming the route's pattern: never the URL, the client or a body. */
export class RouteLog extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(_error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    const route = `${request.method} ${request.routeOptions.url ?? '(no route)'}`;
    request.log.info({ status: reply.statusCode, ms: Math.round(reply.elapsedTime) }, route);
  }
}

/**
 * An error's kind, code and place. Its message stays out: the database's quotes the query's
 * values, and the mail relay's quotes the address. Always log with a message of your own, or the
 * logger falls back on the error's.
 */
export function describeError(error: Error): { type: string; message: string; stack: string } {
  const cause = causeOf(error);
  const stack = error.stack ?? '';
  const start = stack.indexOf(error.message);
  return {
    type: error.constructor.name,
    message: String(cause.code ?? cause.name),
    stack: start < 0 ? '' : stack.slice(start + error.message.length).trim(),
  };
}
