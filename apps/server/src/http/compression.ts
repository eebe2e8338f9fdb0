import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import type { Api } from './api';

/** The quickest levels leave a list a tenth larger than the usual ones do, in a third of the time. */
export async function compressReplies(api: Api): Promise<void> {
  await api.register(compress, {
    encodings: ['br', 'gzip'],
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
    zlibOptions: { level: 1 },
    threshold: 4096,
    // Up to here, setting up a stream costs more than compressing.
    syncThreshold: 128_000,
    globalDecompression: false,
  });
}
