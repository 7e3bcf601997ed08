import { defineRoute } from '../../http/route.js';
import { credentialsSchema, refreshTokenBodySchema, sessionSchema } from './schemas.js';
import { logIn, logOut } from './service.js';
import { refreshSession } from './sessions.js';

export const authRoutes = [
  defineRoute({
    operationId: 'logIn',
    summary: 'Start a session',
    method: 'post',
    path: '/auth/login',
    access: 'public',
    body: credentialsSchema,
    result: sessionSchema,
    handle: ({ dependencies, body }) => logIn(dependencies, body),
  }),
  defineRoute({
    operationId: 'refreshSession',
    summary: 'Get a new access token',
    method: 'post',
    path: '/auth/refresh',
    access: 'public',
    body: refreshTokenBodySchema,
    result: sessionSchema.pick({ accessToken: true }),
    handle: ({ dependencies, body }) => refreshSession(dependencies, body.refreshToken),
  }),
  defineRoute({
    operationId: 'logOut',
    summary: 'End the session of a refresh token',
    method: 'post',
    path: '/auth/logout',
    access: 'public',
    body: refreshTokenBodySchema,
    handle: ({ dependencies, body }) => logOut(dependencies, body.refreshToken),
  }),
];
