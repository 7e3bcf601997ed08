import { defineRoute } from '../../http/route.js';
import { userSchema, userSettingsUpdateSchema } from './schemas.js';
import { getCurrentUser, updateCurrentUser } from './service.js';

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
    body: userSettingsUpdateSchema,
    result: userSchema,
    handle: ({ caller, dependencies, body }) => updateCurrentUser(caller, dependencies, body),
  }),
];
