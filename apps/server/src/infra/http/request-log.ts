import { type FastifyReply, type FastifyRequest, LogController } from 'fastify';

export const REQUEST_ID_HEADER = 'x-request-id';

/** The route's pattern. A URL can hold a token, a search or someone's position. */
export const routeOf = (request: FastifyRequest) => request.routeOptions.url ?? 'unknown';

/** One line for a request, which says what was asked for and nothing about who asked. */
export class RequestLog extends LogController {
  constructor() {
    super({ requestIdLogLabel: 'requestId', disableRequestLogging: true });
  }

  override requestCompleted(error: Error | null, request: FastifyRequest, reply: FastifyReply) {
    request.log.info(
      {
        method: request.method,
        route: routeOf(request),
        status: reply.statusCode,
        ms: Math.round(reply.elapsedTime),
        ...(error && { err: error }),
      },
      'Answered',
    );
  }
}
