import { idParamsSchema } from '../../http/field-schemas.js';
import { defineRoute } from '../../http/route.js';
import { getCheckIn, listCheckIns } from './read-service.js';
import { reviewCheckIn } from './review-service.js';
import {
  checkInInputSchema,
  checkInListQuerySchema,
  checkInPageSchema,
  checkInReviewSchema,
  checkInSchema,
} from './schemas.js';
import { createCheckIn } from './write-service.js';

export const checkInRoutes = [
  defineRoute({
    operationId: 'listCheckIns',
    summary: 'Check-ins, newest first; talent get only their own',
    method: 'get',
    path: '/checkins',
    access: 'user',
    query: checkInListQuerySchema,
    result: checkInPageSchema,
    handle: ({ caller, dependencies, query }) => listCheckIns(caller, dependencies, query),
  }),
  defineRoute({
    operationId: 'getCheckIn',
    summary: 'A check-in',
    method: 'get',
    path: '/checkins/{id}',
    access: 'user',
    params: idParamsSchema,
    result: checkInSchema,
    handle: ({ caller, dependencies, params }) => getCheckIn(caller, dependencies, params.id),
  }),
  defineRoute({
    operationId: 'createCheckIn',
    summary: 'Check in on set; without a position the flag is no_location',
    method: 'post',
    path: '/checkins',
    access: 'talent',
    body: checkInInputSchema,
    result: checkInSchema,
    status: 201,
    handle: ({ caller, dependencies, body }) => createCheckIn(caller, dependencies, body),
  }),
  defineRoute({
    operationId: 'reviewCheckIn',
    summary: 'Accept or dispute a check-in',
    method: 'patch',
    path: '/checkins/{id}',
    access: 'staff',
    params: idParamsSchema,
    body: checkInReviewSchema,
    result: checkInSchema,
    handle: ({ caller, dependencies, params, body }) =>
      reviewCheckIn(caller, dependencies, params.id, body),
  }),
];
