import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { checkHealth } from './service.js';

export const healthRoutes = [
  defineRoute({
    operationId: 'checkHealth',
    summary: '200 while the database answers',
    method: 'get',
    path: '/health',
    access: 'public',
    result: z.object({ status: z.literal('ok') }),
    handle: ({ dependencies }) => checkHealth(dependencies),
  }),
];
