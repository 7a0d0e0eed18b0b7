import { BRAND_NAME } from '@scooter/core';
import { endpoints, errorBody, type Endpoint } from '@scooter/core/api';
import { z } from 'zod';

const toSchema = (schema: z.ZodType): z.core.JSONSchema.BaseSchema =>
  z.toJSONSchema(schema, { io: 'input' });
const asJson = (schema: z.ZodType): object => ({
  'application/json': { schema: toSchema(schema) },
});

export function openApiDocument(publicUrl: string): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [key, endpoint] of Object.entries<Endpoint>(endpoints)) {
    const [method, path] = key.split(' ') as [string, string];
    (paths[path.replace(/:(\w+)/g, '{$1}')] ??= {})[method.toLowerCase()] = describe(
      path,
      endpoint,
    );
  }
  return {
    openapi: '3.1.0',
    info: { title: `${BRAND_NAME} API`, version: '1' },
    servers: [{ url: publicUrl }],
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      responses: { error: { description: 'A refusal or a fault', content: asJson(errorBody) } },
    },
  };
}

function describe(path: string, endpoint: Endpoint): object {
  const { access, summary, query, body, upload, response, download } = endpoint;
  const uploadType = upload?.as === 'multipart' ? 'multipart/form-data' : '*/*';
  const requestContent = body ? asJson(body) : upload && { [uploadType]: {} };
  const content = response ? asJson(response) : download && { [download]: {} };
  return {
    summary,
    'x-access': access,
    security: access === 'public' ? [] : [{ bearer: [] }],
    parameters: [...pathParameters(path), ...(query ? queryParameters(query) : [])],
    requestBody: requestContent && { content: requestContent },
    responses: {
      [endpoint.status ?? (content ? 200 : 204)]: { description: 'Success', content },
      default: { $ref: '#/components/responses/error' },
    },
  };
}

function pathParameters(path: string): object[] {
  return [...path.matchAll(/:(\w+)/g)].map(([, name]) => ({
    name,
    in: 'path',
    required: true,
    schema: { type: 'string' },
  }));
}

function queryParameters(query: z.ZodObject): object[] {
  const { properties = {}, required = [] } = toSchema(query);
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: 'query',
    required: required.includes(name),
    schema,
  }));
}
