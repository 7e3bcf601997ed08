import { getClientNetwork } from '../../http/client-network.js';
import { idParamsSchema } from '../../http/field-schemas.js';
import { defineRoute } from '../../http/route.js';
import { getEnquiry, listEnquiries, updateEnquiry } from './inbox-service.js';
import {
  enquiryDetailSchema,
  enquiryHeadersSchema,
  enquiryInputSchema,
  enquiryListQuerySchema,
  enquiryPageSchema,
  enquirySchema,
  enquiryChangesSchema,
} from './schemas.js';
import { submitEnquiry } from './submit-service.js';

export const enquiryRoutes = [
  defineRoute({
    operationId: 'submitEnquiry',
    summary: 'Send a booking enquiry; a replay from the same device returns the first record',
    method: 'post',
    path: '/enquiries',
    access: 'public',
    headers: enquiryHeadersSchema,
    body: enquiryInputSchema,
    result: enquirySchema,
    status: 201,
    handle: ({ dependencies, headers, body, request }) => {
      const origin = {
        deviceId: headers['x-device-id'],
        idempotencyKey: headers['idempotency-key'],
        clientNetwork: getClientNetwork(request),
      };
      return submitEnquiry(dependencies, origin, body);
    },
  }),
  defineRoute({
    operationId: 'listEnquiries',
    summary: 'The inbox, newest first',
    method: 'get',
    path: '/enquiries',
    access: 'staff',
    query: enquiryListQuerySchema,
    result: enquiryPageSchema,
    handle: ({ dependencies, query }) => listEnquiries(dependencies, query),
  }),
  defineRoute({
    operationId: 'getEnquiry',
    summary: 'An enquiry with its models, its bookings and the models’ other bookings on its dates',
    method: 'get',
    path: '/enquiries/{id}',
    access: 'staff',
    params: idParamsSchema,
    result: enquiryDetailSchema,
    handle: ({ caller, dependencies, params }) => getEnquiry(caller, dependencies, params.id),
  }),
  defineRoute({
    operationId: 'updateEnquiry',
    summary: 'Change the status of an enquiry that is not converted',
    method: 'patch',
    path: '/enquiries/{id}',
    access: 'staff',
    params: idParamsSchema,
    body: enquiryChangesSchema,
    result: enquiryDetailSchema,
    handle: ({ caller, dependencies, params, body }) =>
      updateEnquiry(caller, dependencies, params.id, body),
  }),
];
