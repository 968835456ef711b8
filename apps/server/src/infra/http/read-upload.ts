import { invalidField, isProblem, problem } from '@food-delivery/contract';
import type { FastifyRequest } from 'fastify';
import { createQuota } from '../quota';
import type { Caller } from './routes';

const takePlace = createQuota({ total: 24, each: 12 });
const RETRY_SECONDS = 5;

/** Works on the file of an `upload` endpoint. Each waits its turn in memory, so few are let in. */
export async function withUpload<Result>(
  { request, caller }: { request: FastifyRequest; caller: Caller },
  work: (file: Buffer) => Promise<Result>,
  maxBytes?: number,
): Promise<Result> {
  const release = takePlace(caller.id);
  if (!release) throw problem('rate-limited', { retryAfterSeconds: RETRY_SECONDS });
  try {
    return await work(await readUpload(request, maxBytes));
  } finally {
    release();
  }
}

async function readUpload(request: FastifyRequest, maxBytes?: number): Promise<Buffer> {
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
