import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { refusalSchema } from '@daily-wisdom/core/contracts/refusal';
import { addRoutes } from '../src/app';
import type { Context } from '../src/context';
import { readSettings } from '../src/settings';

type JsonSchema = z.core.JSONSchema.JSONSchema;

export interface Operation {
  summary: string;
  /** Empty for an open route. */
  security?: unknown[];
  parameters?: { in: 'path' | 'query'; name: string; schema: JsonSchema }[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
  responses: Record<string, unknown>;
}

export interface ApiDocument {
  paths: Record<string, Record<string, Operation>>;
}

export const DOCUMENT_FILE = new URL('../../docs/openapi.json', import.meta.url);

const REFUSAL = { $ref: '#/components/responses/Refusal' };

/** The OpenAPI document, read off the routes of demo mode, which has them all. */
export async function apiDocument(): Promise<ApiDocument> {
  const app = Fastify();
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Daily Wisdom', version: '1' },
      security: [{ session: [] }],
      components: {
        securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
        responses: {
          Refusal: {
            description: 'A refusal',
            content: { 'application/json': { schema: z.toJSONSchema(refusalSchema) as object } },
          },
        },
      },
    },
    transform(route) {
      const { schema, url } = jsonSchemaTransform(route);
      const isOpen = route.route.config?.access === 'open';
      return { url, schema: isOpen ? { ...schema, security: [] } : schema };
    },
  });
  // No request is served, so the routes need nothing but their settings.
  addRoutes(app, { settings: readSettings({}, true) } as Context);
  await app.ready();
  const document = JSON.parse(JSON.stringify(app.swagger())) as ApiDocument;
  await app.close();
  for (const methods of Object.values(document.paths)) {
    for (const operation of Object.values(methods)) operation.responses.default = REFUSAL;
  }
  return document;
}
