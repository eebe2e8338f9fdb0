import { finished } from 'node:stream';
import { LIMITS } from '@errand/core';
import type { FastifyError, FastifyRequest } from 'fastify';
import pLimit from 'p-limit';
import { Refusal, invalidField } from '../http/refusal';

const SMALL_BYTES = 2 * 1024 * 1024;
/** Up to here a body that is too large is read to its end, since many clients hear no answer while they are sending. */
const DRAINED_BYTES = 4 * LIMITS.photoBytes;

const largeUploads = pLimit(3);

async function readFile(request: FastifyRequest): Promise<Buffer> {
  const missing = invalidField('file', 'required');
  // The parser waits for ever on some uploads whose sender has gone.
  const abandoned = new Promise<never>((_, reject) =>
    finished(request.raw, (error) => error && reject(missing)),
  );
  try {
    const part = await Promise.race([request.file(), abandoned]);
    if (part?.fieldname !== 'file') throw missing;
    const upload = await Promise.race([part.toBuffer(), abandoned]);
    // `toBuffer` misses a cut that comes after its last chunk.
    if (part.file.truncated) throw new Refusal('too_large');
    return upload;
  } catch (error) {
    throw error instanceof Refusal || (error as FastifyError).statusCode === 413 ? error : missing;
  }
}

/** Reads the multipart field `file` and uses it. Large ones take turns, and meanwhile wait unread in the network. */
export async function withUpload<Result>(
  request: FastifyRequest,
  use: (upload: Buffer) => Promise<Result>,
): Promise<Result> {
  const announced = Number(request.headers['content-length']);
  if (announced > DRAINED_BYTES) throw new Refusal('too_large');
  const work = async (): Promise<Result> => use(await readFile(request));
  return announced <= SMALL_BYTES ? work() : largeUploads(work);
}
