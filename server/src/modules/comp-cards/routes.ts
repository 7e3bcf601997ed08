import { getClientNetwork } from '../../http/client-network.js';
import { idParamsSchema } from '../../http/field-schemas.js';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limit.js';
import { defineRoute } from '../../http/route.js';
import { createCompCard } from './service.js';

export const COMP_CARD_RATE_LIMIT: RateLimit = {
  name: 'comp-card',
  maxRequests: 30,
  windowSeconds: 60,
  reason: 'That’s a lot of comp cards at once.',
};

export const compCardRoutes = [
  defineRoute({
    operationId: 'getCompCard',
    summary: `A published model’s two-sided comp card; ${COMP_CARD_RATE_LIMIT.maxRequests} a minute for each IP address`,
    method: 'get',
    path: '/models/{id}/comp-card.pdf',
    access: 'public',
    params: idParamsSchema,
    contentType: 'application/pdf',
    async handle({ dependencies, params, request, response }) {
      await consumeRateLimit(
        dependencies.database,
        COMP_CARD_RATE_LIMIT,
        getClientNetwork(request),
      );
      const { fileName, pdf } = await createCompCard(dependencies, params.id);
      response.attachment(fileName).set('Cache-Control', 'no-store').send(pdf);
    },
  }),
];
