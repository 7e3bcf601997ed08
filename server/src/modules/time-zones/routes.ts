import { defineRoute } from '../../http/route.js';
import { timeZoneListSchema } from './schemas.js';
import { listTimeZones } from './service.js';

export const timeZoneRoutes = [
  defineRoute({
    operationId: 'listTimeZones',
    summary: 'The zones that a booking or an audition can use',
    method: 'get',
    path: '/time-zones',
    access: 'staff',
    result: timeZoneListSchema,
    handle: ({ dependencies }) => listTimeZones(dependencies),
  }),
];
