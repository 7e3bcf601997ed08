import type { Response } from 'express';
import { getClientNetwork } from '../../http/client-network.js';
import { idParamsSchema } from '../../http/field-schemas.js';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limit.js';
import { defineRoute } from '../../http/route.js';
import { sendModelPage } from './model-page.js';
import { shortlistQuerySchema } from './schemas.js';
import {
  createModelPreview,
  createShortlistPreview,
  getSharedModel,
  listSharedModels,
} from './service.js';
import { sendShortlistPage } from './shortlist-page.js';

export const PREVIEW_RATE_LIMIT: RateLimit = {
  name: 'share-preview',
  maxRequests: 60,
  windowSeconds: 60,
  reason: 'That’s a lot of previews at once.',
};

function sendJpeg(response: Response, jpeg: Buffer): void {
  response.set('Cache-Control', 'no-store').type('jpeg').send(jpeg);
}

export const shareRoutes = [
  defineRoute({
    operationId: 'getModelSharePage',
    summary: 'A published model’s web page',
    method: 'get',
    path: '/share/models/{id}',
    access: 'public',
    params: idParamsSchema,
    contentType: 'text/html',
    async handle({ dependencies, params, response }) {
      sendModelPage(response, dependencies.config, await getSharedModel(dependencies, params.id));
    },
  }),
  defineRoute({
    operationId: 'getModelSharePreview',
    summary: 'The Open Graph image of a model’s web page',
    method: 'get',
    path: '/share/models/{id}/preview.jpg',
    access: 'public',
    params: idParamsSchema,
    contentType: 'image/jpeg',
    async handle({ dependencies, params, request, response }) {
      await consumeRateLimit(dependencies.database, PREVIEW_RATE_LIMIT, getClientNetwork(request));
      sendJpeg(response, await createModelPreview(dependencies, params.id));
    },
  }),
  defineRoute({
    operationId: 'getShortlistSharePage',
    summary: 'A web page of the published models among ids',
    method: 'get',
    path: '/share/shortlist',
    access: 'public',
    query: shortlistQuerySchema,
    contentType: 'text/html',
    async handle({ dependencies, query, response }) {
      const models = await listSharedModels(dependencies, query.ids);
      sendShortlistPage(response, dependencies.config, models);
    },
  }),
  defineRoute({
    operationId: 'getShortlistSharePreview',
    summary: 'The Open Graph image of a shortlist’s web page',
    method: 'get',
    path: '/share/shortlist/preview.jpg',
    access: 'public',
    query: shortlistQuerySchema,
    contentType: 'image/jpeg',
    async handle({ dependencies, query, request, response }) {
      await consumeRateLimit(dependencies.database, PREVIEW_RATE_LIMIT, getClientNetwork(request));
      sendJpeg(response, await createShortlistPreview(dependencies, query.ids));
    },
  }),
];
