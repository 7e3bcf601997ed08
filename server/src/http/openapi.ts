import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiRequestBodyObject,
  type ZodOpenApiResponsesObject,
} from 'zod-openapi';
import type { Route } from './route.js';

const problemSchema = z
  .object({
    title: z.string(),
    status: z.int(),
    detail: z.string(),
    errors: z.array(z.object({ field: z.string(), message: z.string() })).optional(),
    retryAfterSeconds: z.int().optional(),
  })
  .meta({ id: 'Problem' });

function describeRequestBody({ body, formBody }: Route): ZodOpenApiRequestBodyObject | undefined {
  if (body) return { required: true, content: { 'application/json': { schema: body } } };
  if (!formBody) return undefined;
  return { required: true, content: { [formBody.contentType]: { schema: formBody.schema } } };
}

function describeSuccess({ result, contentType, status }: Route): ZodOpenApiResponsesObject {
  if (contentType) return { 200: { description: 'Success', content: { [contentType]: {} } } };
  if (!result) return { 204: { description: 'Success' } };
  const content = { 'application/json': { schema: result } };
  return { [status ?? 200]: { description: 'Success', content } };
}

function describeOperation(route: Route): ZodOpenApiOperationObject {
  return {
    operationId: route.operationId,
    summary: route.summary,
    description: `Access: ${route.access}.`,
    security: route.access === 'public' ? [{}, { bearer: [] }] : [{ bearer: [] }],
    requestParams: {
      ...(route.params && { path: route.params }),
      ...(route.query && { query: route.query }),
      ...(route.headers && { header: route.headers }),
    },
    requestBody: describeRequestBody(route),
    responses: {
      ...describeSuccess(route),
      default: {
        description: 'Refusal or failure',
        content: { 'application/problem+json': { schema: problemSchema } },
      },
    },
  };
}

export function createOpenApiDocument(routes: Route[]): ReturnType<typeof createDocument> {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    paths[route.path] = { ...paths[route.path], [route.method]: describeOperation(route) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Chhavi API', version: '1.0.0' },
    components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    paths,
  });
}
