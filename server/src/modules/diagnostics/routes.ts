import { getClientNetwork } from '../../http/client-network.js';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limit.js';
import { defineRoute } from '../../http/route.js';
import { errorReportSchema } from './schemas.js';

export const ERROR_REPORT_RATE_LIMIT: RateLimit = {
  name: 'error-report',
  maxRequests: 20,
  windowSeconds: 3600,
  reason: 'Too many error reports have come from this network.',
};

export const diagnosticRoutes = [
  defineRoute({
    operationId: 'createErrorReport',
    summary: 'Write an app render error to the server log',
    method: 'post',
    path: '/error-reports',
    access: 'public',
    body: errorReportSchema,
    async handle({ dependencies, body, request }) {
      await consumeRateLimit(
        dependencies.database,
        ERROR_REPORT_RATE_LIMIT,
        getClientNetwork(request),
      );
      request.log.error({ report: body }, 'App render failed');
    },
  }),
];
