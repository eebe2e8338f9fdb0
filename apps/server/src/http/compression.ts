import { transcode } from 'node:buffer';
import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import type { onSendHookHandler } from 'fastify';
import type { Api } from './api';

const LONG_REPLY = 4096;

/** Node transcodes Vietnamese text several times faster than it measures and encodes it. JSON holds no half character, which would be refused. */
const encodeLongJson: onSendHookHandler = (_request, reply, payload, done) => {
  const isLongJson =
    typeof payload === 'string' &&
    payload.length >= LONG_REPLY &&
    String(reply.getHeader('content-type')).startsWith('application/json');
  done(null, isLongJson ? transcode(Buffer.from(payload, 'utf16le'), 'utf16le', 'utf8') : payload);
};

/** The quickest levels leave a list a tenth larger than the usual ones do, in a third of the time. */
export async function compressReplies(api: Api): Promise<void> {
  api.addHook('onSend', encodeLongJson);
  await api.register(compress, {
    encodings: ['br', 'gzip'],
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
    zlibOptions: { level: 1 },
    threshold: LONG_REPLY,
    // Up to here, setting up a stream costs more than compressing.
    syncThreshold: 128_000,
    globalDecompression: false,
  });
}
