import { refusalSchema } from '@errand/core';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { Api } from './api';

/** Publishes the routes registered after it, from their own schemas and access rules. */
export async function describeRoutes(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Errand', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (entry) => {
      const access = entry.route.config?.access;
      const schema = {
        ...entry.schema,
        description: `Access: ${access}.`,
        security: access === 'public' ? [] : [{ bearer: [] }],
        response: { ...(entry.schema?.response as object), '4xx': refusalSchema },
      };
      return jsonSchemaTransform({ ...entry, schema });
    },
  });
  api.get('/openapi.json', { config: { access: 'public' }, schema: { summary: 'This document' } }, () =>
    api.swagger(),
  );
}
