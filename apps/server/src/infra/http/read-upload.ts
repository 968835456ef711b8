import { invalidField, isProblem, problem } from '@food-delivery/contract';
import type { FastifyRequest } from 'fastify';

/** The file of an `upload` endpoint. */
export async function readUpload(request: FastifyRequest, maxBytes?: number): Promise<Buffer> {
  const content = await request
    .file(maxBytes ? { limits: { fileSize: maxBytes } } : undefined)
    .then(async (part) => {
      const bytes = await part?.toBuffer();
      // The parser itself misses a cut that falls between two chunks, and would hand over half a file.
      if (part?.file.truncated) throw problem('too-large');
      return bytes;
    })
    .catch((error: unknown) => {
      if (isProblem(error)) throw error;
      // The parser's errors for a broken or cut-off form have no status, and would read as our fault.
      throw error instanceof Error && 'statusCode' in error ? error : problem('bad-request');
    });
  if (!content) throw invalidField('file', 'required');
  return content;
}
