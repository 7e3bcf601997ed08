import { idParamsSchema } from '../../http/field-schemas.js';
import { defineRoute } from '../../http/route.js';
import { getFilterOptions } from './filter-service.js';
import { listModels } from './list-service.js';
import { getModel } from './read-service.js';
import {
  filterOptionsSchema,
  modelListQuerySchema,
  modelPageSchema,
  modelSchema,
} from './schemas.js';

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
  // Precedes /models/{id}, which would also match this path.
  defineRoute({
    operationId: 'getFilterOptions',
    summary: 'The measurement bounds, cities, hair and eye colours on the published roster',
    method: 'get',
    path: '/models/filter-options',
    access: 'public',
    result: filterOptionsSchema,
    handle: ({ dependencies }) => getFilterOptions(dependencies),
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
