import { idParamsSchema } from '../../http/field-schemas.js';
import { defineRoute } from '../../http/route.js';
import { listModels } from './list-service.js';
import { modelListQuerySchema, modelPageSchema, modelSchema } from './schemas.js';
import { getModel } from './service.js';

export const modelRoutes = [
  defineRoute({
    operationId: 'listModels',
    summary: 'The roster; staff also get unpublished models',
    method: 'get',
    path: '/models',
    access: 'public',
    query: modelListQuerySchema,
    result: modelPageSchema,
    handle: ({ caller, dependencies, query }) => listModels(caller, dependencies, query),
  }),
  defineRoute({
    operationId: 'getModel',
    summary: 'A model with stats and portfolio',
    method: 'get',
    path: '/models/{id}',
    access: 'public',
    params: idParamsSchema,
    result: modelSchema,
    handle: ({ caller, dependencies, params }) => getModel(caller, dependencies, params.id),
  }),
];
