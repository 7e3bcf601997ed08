import { defineRoute } from '../../http/route.js';
import { fileParamsSchema, fileSignatureSchema } from './schemas.js';
import { authorizeFile } from './service.js';

// `private` keeps shared caches from serving a file after it stops being public.
const CACHE_CONTROL = 'private, max-age=31536000, immutable';

export const fileRoutes = [
  defineRoute({
    operationId: 'getFile',
    summary: 'A stored photo or video; supports range requests',
    method: 'get',
    path: '/files/{collection}/{id}/{fileName}',
    access: 'public',
    params: fileParamsSchema,
    query: fileSignatureSchema,
    contentType: 'application/octet-stream',
    async handle({ dependencies, params, query, response }) {
      const path = await authorizeFile(dependencies, params, query);
      dependencies.mediaStorage.sendFile(path, response.set('Cache-Control', CACHE_CONTROL));
    },
  }),
];
