import { getClientNetwork } from '../../http/client-network.js';
import { defineRoute } from '../../http/route.js';
import { userSchema } from '../users/schemas.js';
import { RESET_PAGE_PATH } from './mails.js';
import { createPasswordPageRoutes } from './password-page.js';
import { confirmPasswordReset, getPasswordReset, requestPasswordReset } from './reset-service.js';
import {
  credentialsSchema,
  linkQuerySchema,
  passwordChoiceSchema,
  refreshTokenBodySchema,
  sessionSchema,
} from './schemas.js';
import { logIn, logOut } from './service.js';
import { refreshSession, startUserSession } from './sessions.js';

export const authRoutes = [
  defineRoute({
    operationId: 'logIn',
    summary: 'Start a session',
    method: 'post',
    path: '/auth/login',
    access: 'public',
    body: credentialsSchema,
    result: sessionSchema,
    handle: ({ dependencies, body, request }) =>
      logIn(dependencies, body, getClientNetwork(request)),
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
  defineRoute({
    operationId: 'requestPasswordReset',
    summary: 'Mail a reset link if the email has an account',
    method: 'post',
    path: '/auth/reset-request',
    access: 'public',
    body: credentialsSchema.pick({ email: true }),
    handle: ({ dependencies, body, request }) =>
      requestPasswordReset(dependencies, body.email, getClientNetwork(request)),
  }),
  defineRoute({
    operationId: 'getPasswordReset',
    summary: 'The account that a reset link is for',
    method: 'get',
    path: '/auth/reset-details',
    access: 'public',
    query: linkQuerySchema,
    result: userSchema.pick({ email: true }),
    handle: ({ dependencies, query }) => getPasswordReset(dependencies, query.token),
  }),
  defineRoute({
    operationId: 'confirmPasswordReset',
    summary: 'Set a new password, end every session and start a new one',
    method: 'post',
    path: '/auth/reset-confirm',
    access: 'public',
    body: passwordChoiceSchema,
    result: sessionSchema,
    handle: async ({ dependencies, body }) =>
      startUserSession(dependencies, await confirmPasswordReset(dependencies, body)),
  }),
  ...createPasswordPageRoutes({
    name: 'PasswordReset',
    path: RESET_PAGE_PATH,
    heading: 'Choose a new password',
    submitLabel: 'Save password',
    successHeading: 'Password changed',
    getAccount: getPasswordReset,
    savePassword: confirmPasswordReset,
  }),
];
