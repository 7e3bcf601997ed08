import { idParamsSchema } from '../../http/field-schemas.js';
import { defineRoute } from '../../http/route.js';
import { modelSchema } from './schemas.js';
import { modelChangesSchema, modelInputSchema } from './write-schemas.js';
import { createModel, updateModel } from './write-service.js';

export const modelWriteRoutes = [
  defineRoute({
    operationId: 'createModel',
    summary: 'Add a model to the roster',
    method: 'post',
    path: '/models',
    access: 'staff',
    body: modelInputSchema,
    result: modelSchema,
    status: 201,
    handle: ({ caller, dependencies, body }) => createModel(caller, dependencies, body),
  }),
  defineRoute({
    operationId: 'updateModel',
    summary: 'Change a model; talent cannot change their name, division or published flag',
    method: 'patch',
    path: '/models/{id}',
    access: 'user',
    params: idParamsSchema,
    body: modelChangesSchema,
    result: modelSchema,
    handle: ({ caller, dependencies, params, body }) =>
      updateModel(caller, dependencies, params.id, body),
  }),
];
