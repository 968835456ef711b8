import { Problem, problem } from '@food-delivery/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { routeOf } from './request-log';

/** The one error handler: whatever went wrong, the reply is a problem document. */
export function replyWithProblem(
  error: FastifyError | Problem,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { document } = error instanceof Problem ? error : problemOf(error);
  if (document.status >= 500 && document.status !== 503)
    request.log.error({ err: error, route: routeOf(request) }, 'A request failed');
  if (document.retryAfterSeconds) reply.header('retry-after', document.retryAfterSeconds);
  reply
    .code(document.status)
    .header('cache-control', 'no-store')
    .type('application/problem+json')
    .send(JSON.stringify(document));
}

function problemOf({ statusCode = 500, message }: FastifyError): Problem {
  if (statusCode >= 500) return problem('internal');
  if (statusCode === 413) return problem('too-large');
  if (statusCode === 406 || statusCode === 415) return problem('unsupported-media-type');
  if (statusCode === 403 || statusCode === 404) return problem('not-found');
  return new Problem({ ...problem('bad-request').document, detail: message });
}
