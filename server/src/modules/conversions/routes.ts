import { idParamsSchema } from '../../http/field-schemas.js';
import { defineRoute } from '../../http/route.js';
import { bookingListSchema } from '../bookings/schemas.js';
import { conversionSchema } from './schemas.js';
import { convertEnquiry } from './service.js';

export const conversionRoutes = [
  defineRoute({
    operationId: 'convertEnquiry',
    summary: 'Books each model on each day, confirmed by default; a second conversion is a 409',
    method: 'post',
    path: '/enquiries/{id}/convert',
    access: 'staff',
    params: idParamsSchema,
    body: conversionSchema,
    result: bookingListSchema,
    status: 201,
    handle: ({ caller, dependencies, params, body }) =>
      convertEnquiry(caller, dependencies, params.id, body),
  }),
];
