import { defineRoute } from '../../http/route.js';
import { dashboardSchema } from './schemas.js';
import { getDashboard } from './service.js';

export const dashboardRoutes = [
  defineRoute({
    operationId: 'getDashboard',
    summary: 'What needs attention, and who is on set on the agency’s day',
    method: 'get',
    path: '/dashboard',
    access: 'staff',
    result: dashboardSchema,
    handle: ({ caller, dependencies }) => getDashboard(caller, dependencies),
  }),
];
