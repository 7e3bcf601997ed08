import { idParamsSchema } from '../../http/field-schemas.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { createPasswordPageRoutes } from '../auth/password-page.js';
import { linkQuerySchema, passwordChoiceSchema, sessionSchema } from '../auth/schemas.js';
import { startUserSession } from '../auth/sessions.js';
import { acceptInvitation, getInvitationByToken } from './acceptance-service.js';
import { INVITATION_PAGE_PATH } from './links.js';
import { invitationInputSchema, invitationSchema, modelAccountSchema } from './schemas.js';
import {
  createInvitation,
  getModelAccount,
  listInvitations,
  resendInvitation,
  revokeInvitation,
} from './service.js';

export const invitationRoutes = [
  defineRoute({
    operationId: 'createInvitation',
    summary: 'Invite someone by mail',
    method: 'post',
    path: '/auth/invite',
    access: 'admin',
    body: invitationInputSchema,
    result: invitationSchema,
    status: 201,
    handle: ({ dependencies, body }) => createInvitation(dependencies, body),
  }),
  defineRoute({
    operationId: 'getInvitationByToken',
    summary: 'The account that an invitation link is for',
    method: 'get',
    path: '/auth/invite-details',
    access: 'public',
    query: linkQuerySchema,
    result: invitationSchema.pick({ email: true, role: true }),
    handle: ({ dependencies, query }) => getInvitationByToken(dependencies, query.token),
  }),
  defineRoute({
    operationId: 'acceptInvitation',
    summary: 'Create the invited account and start a session',
    method: 'post',
    path: '/auth/invite-accept',
    access: 'public',
    body: passwordChoiceSchema,
    result: sessionSchema,
    handle: async ({ dependencies, body }) =>
      startUserSession(dependencies, await acceptInvitation(dependencies, body)),
  }),
  defineRoute({
    operationId: 'listInvitations',
    summary: 'List unaccepted invitations by email',
    method: 'get',
    path: '/invitations',
    access: 'admin',
    query: pageQuerySchema,
    result: createPageSchema(invitationSchema),
    handle: ({ dependencies, query }) => listInvitations(dependencies, query),
  }),
  defineRoute({
    operationId: 'resendInvitation',
    summary: 'Mail a new link and invalidate the earlier one',
    method: 'post',
    path: '/invitations/{id}/resend',
    access: 'admin',
    params: idParamsSchema,
    result: invitationSchema,
    handle: ({ dependencies, params }) => resendInvitation(dependencies, params.id),
  }),
  defineRoute({
    operationId: 'revokeInvitation',
    summary: 'Revoke an invitation',
    method: 'delete',
    path: '/invitations/{id}',
    access: 'admin',
    params: idParamsSchema,
    handle: ({ dependencies, params }) => revokeInvitation(dependencies, params.id),
  }),
  defineRoute({
    operationId: 'getModelAccount',
    summary: 'A model’s account or invitation, if any',
    method: 'get',
    path: '/models/{id}/account',
    access: 'staff',
    params: idParamsSchema,
    result: modelAccountSchema,
    handle: ({ dependencies, params }) => getModelAccount(dependencies, params.id),
  }),
  ...createPasswordPageRoutes({
    name: 'Invitation',
    path: INVITATION_PAGE_PATH,
    heading: 'Welcome to Chhavi',
    submitLabel: 'Create account',
    successHeading: 'Your account is ready',
    getAccount: getInvitationByToken,
    savePassword: acceptInvitation,
  }),
];
