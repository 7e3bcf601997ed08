import { getClientNetwork } from '../../http/client-network.js';
import { idParamsSchema } from '../../http/field-schemas.js';
import { createPageSchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { credentialsSchema } from '../auth/schemas.js';
import { deletionPageRoutes } from './deletion-page.js';
import { deleteCurrentUser, removeUser } from './deletion-service.js';
import {
  teamMemberSchema,
  userListQuerySchema,
  userSchema,
  userSettingsChangesSchema,
} from './schemas.js';
import { getCurrentUser, listUsers, updateCurrentUser } from './service.js';

export const userRoutes = [
  defineRoute({
    operationId: 'getCurrentUser',
    summary: 'The signed-in user',
    method: 'get',
    path: '/me',
    access: 'user',
    result: userSchema,
    handle: ({ caller, dependencies }) => getCurrentUser(caller, dependencies),
  }),
  defineRoute({
    operationId: 'updateCurrentUser',
    summary: 'Change the signed-in user’s settings',
    method: 'patch',
    path: '/me',
    access: 'user',
    body: userSettingsChangesSchema,
    result: userSchema,
    handle: ({ caller, dependencies, body }) => updateCurrentUser(caller, dependencies, body),
  }),
  defineRoute({
    operationId: 'deleteCurrentUser',
    summary: 'Delete the signed-in user’s account and personal data',
    method: 'delete',
    path: '/me',
    access: 'user',
    body: credentialsSchema.pick({ password: true }),
    handle: ({ caller, dependencies, body, request }) =>
      deleteCurrentUser(caller, dependencies, body.password, getClientNetwork(request)),
  }),
  defineRoute({
    operationId: 'listUsers',
    summary: 'List accounts by email',
    method: 'get',
    path: '/users',
    access: 'admin',
    query: userListQuerySchema,
    result: createPageSchema(teamMemberSchema),
    handle: ({ dependencies, query }) => listUsers(dependencies, query),
  }),
  defineRoute({
    operationId: 'removeUser',
    summary: 'Remove an account and end its access; a linked model is unchanged',
    method: 'delete',
    path: '/users/{id}',
    access: 'admin',
    params: idParamsSchema,
    handle: ({ dependencies, params }) => removeUser(dependencies, params.id),
  }),
  ...deletionPageRoutes,
];
