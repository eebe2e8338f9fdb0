import { LIMITS, idParamsSchema } from '@errand/core';
import multipart from '@fastify/multipart';
import * as z from 'zod';
import { identify } from '../people/sessions';
import type { Api } from '../http/api';
import { commitOnce } from '../http/once';
import { Refusal, found } from '../http/refusal';
import { digest } from '../secrets';
import type { Services } from '../services';
import { isSignedFor } from './paths';
import { maySeePhoto, storePhoto } from './photos';
import { PICTURE_BYTES, cleanPicture } from './pictures';
import { withUpload } from './uploads';

export function photoRoutes(api: Api, services: Services): void {
  void api.register(async (scope: Api) => {
    await scope.register(multipart, {
      limits: { fileSize: LIMITS.photoBytes, files: 1, parts: 5, fieldSize: 1024 },
    });
    scope.post(
      '/photos',
      {
        config: { access: 'user', rateLimit: { max: 60 } },
        schema: {
          summary: 'Upload a photo in the multipart field `file`',
          consumes: ['multipart/form-data'],
          response: { 200: idParamsSchema },
        },
      },
      async (request) => {
        const { id: ownerId, role } = request.caller;
        const { picture, fingerprint } = await withUpload(request, async (upload) => ({
          picture: await cleanPicture(upload, PICTURE_BYTES[role === 'operator' ? 'product' : 'order']),
          fingerprint: digest(upload),
        }));
        return {
          id: await commitOnce(
            services,
            request,
            (change) => storePhoto(change, ownerId, picture),
            fingerprint,
          ),
        };
      },
    );
  });

  api.get(
    '/photos/:id',
    {
      config: { access: 'public' },
      schema: {
        summary: "A product's photo; or, with a token or a signed path, an order's",
        params: idParamsSchema,
        querystring: z.object({ until: z.coerce.number().optional(), signature: z.string().optional() }),
      },
    },
    async ({ params, query, headers }, reply) => {
      const { read } = services.db;
      const photo = found(
        await read.selectFrom('photos').selectAll().where('id', '=', params.id).executeTakeFirst(),
      );
      if (!photo.public && !isSignedFor(services, photo.id, query)) {
        const caller = await identify(services, headers.authorization);
        if (!caller || !(await maySeePhoto(read, caller, photo))) throw new Refusal('not_found');
      }
      return reply
        .type(photo.contentType)
        .header('cache-control', photo.public ? 'max-age=31536000, immutable' : 'private, max-age=3600')
        .header('vary', 'authorization')
        .send(photo.bytes);
    },
  );
}
