import type { Endpoint } from '@food-delivery/contract';
import { convertSchema } from '@sodaru/yup-to-json-schema';
import type { FastifySchema } from 'fastify';
import type { AnyObjectSchema } from 'yup';

const UPLOAD = {
  consumes: ['multipart/form-data'],
  body: { type: 'object', properties: { file: { type: 'string', format: 'binary' } } },
};

const IDEMPOTENCY_HEADER = {
  type: 'object',
  properties: { 'Idempotency-Key': { type: 'string' } },
};

/** An endpoint in JSON Schema: for the OpenAPI document, and to send only the declared fields. */
export function routeSchema(operationId: string, endpoint: Endpoint): FastifySchema {
  const { summary, access, query, body } = endpoint;
  return {
    operationId,
    summary,
    tags: [sectionOf(endpoint)],
    description: `Access: ${access}.`,
    security:
      access === 'anyone' ? [] : [{ [access === 'payment-provider' ? 'webhook' : 'bearer']: [] }],
    ...(query && { querystring: convertSchema(query) }),
    ...(body && { body: convertSchema(body) }),
    ...(endpoint.upload && UPLOAD),
    ...(endpoint.idempotent && { headers: IDEMPOTENCY_HEADER }),
    response: responseOf(endpoint),
  };
}

export const outputSchema = (output: AnyObjectSchema): Record<string, unknown> => ({
  ...convertSchema(output),
});
/** The reference's heading: the path's first word, and for a restaurant its next word too. */
function sectionOf({ path }: Endpoint): string {
  const words = path.match(/(?<=\/)[a-z-]+/g) ?? [];
  return words.slice(0, words[0] === 'restaurants' ? 2 : 1).join(': ');
}

function responseOf({ output, mediaType, status }: Endpoint) {
  if (output) return { [status ?? 200]: outputSchema(output) };
  if (mediaType) return { 200: { content: { [mediaType]: { schema: { type: 'string' } } } } };
  return { 204: { type: 'null' } };
}
