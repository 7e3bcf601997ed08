import { idParamsSchema } from '../../http/field-schemas.js';
import { defineRoute } from '../../http/route.js';
import {
  clientChangesSchema,
  clientListQuerySchema,
  clientPageSchema,
  clientSchema,
  clientInputSchema,
} from './schemas.js';
import { createClient, getClient, listClients, updateClient } from './service.js';

export const clientRoutes = [
  defineRoute({
    operationId: 'listClients',
    summary: 'Clients by company; `search` matches the company, contact name or email',
    method: 'get',
    path: '/clients',
    access: 'staff',
    query: clientListQuerySchema,
    result: clientPageSchema,
    handle: ({ dependencies, query }) => listClients(dependencies, query),
  }),
  defineRoute({
    operationId: 'createClient',
    summary: 'Add a client',
    method: 'post',
    path: '/clients',
    access: 'staff',
    body: clientInputSchema,
    result: clientSchema,
    status: 201,
    handle: ({ dependencies, body }) => createClient(dependencies.database, body),
  }),
  defineRoute({
    operationId: 'getClient',
    summary: 'A client',
    method: 'get',
    path: '/clients/{id}',
    access: 'staff',
    params: idParamsSchema,
    result: clientSchema,
    handle: ({ dependencies, params }) => getClient(dependencies.database, params.id),
  }),
  defineRoute({
    operationId: 'updateClient',
    summary: 'Change a client’s details',
    method: 'patch',
    path: '/clients/{id}',
    access: 'staff',
    params: idParamsSchema,
    body: clientChangesSchema,
    result: clientSchema,
    handle: ({ dependencies, params, body }) => updateClient(dependencies, params.id, body),
  }),
];
