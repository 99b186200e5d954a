import { OpenAPIGenerator, type ConditionalSchemaConverter, type JSONSchema, type OpenAPI } from '@orpc/openapi';
import { apiContract } from '@table-tennis/contract';
import { toJsonSchema } from '@valibot/to-json-schema';
import type * as v from 'valibot';

const valibotConverter: ConditionalSchemaConverter = {
  condition: (schema) => schema?.['~standard'].vendor === 'valibot',
  // oRPC passes a Standard Schema; `condition` has established that it is valibot's.
  convert: (schema, { strategy }) => [
    true,
    toJsonSchema(schema as v.GenericSchema, {
      typeMode: strategy,
      errorMode: 'ignore',
      target: 'draft-2020-12',
    }) as JSONSchema,
  ],
};

export function generateOpenApiDocument(publicUrl: string): Promise<OpenAPI.Document> {
  return new OpenAPIGenerator({ schemaConverters: [valibotConverter] }).generate(apiContract, {
    info: { title: 'Table Tennis Scoring API', version: '1' },
    servers: [{ url: publicUrl }],
    security: [{ bearerAuth: [] }],
    components: { securitySchemes: { bearerAuth: { type: 'http', scheme: 'bearer' } } },
  });
}
