import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Api } from './api';

/**
 * Checks requests and replies against their routes' schemas, each compiled once. A reply is sent
 * as parsed, so it never holds a field that its schema lacks.
 */
export function applySchemas(api: Api): void {
  api.setValidatorCompiler<z.ZodType>((route) =>
    validatorCompiler({ ...route, schema: z.compile(route.schema) }),
  );
  api.setSerializerCompiler<z.ZodType>(({ schema }) => {
    const compiled = z.compile(schema);
    return (reply) => JSON.stringify(compiled.parse(reply));
  });
}
