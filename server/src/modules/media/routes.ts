import { idParamsSchema } from '../../http/field-schemas.js';
import { pageQuerySchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { receiveUpload } from '../../http/uploads.js';
import { parseInput } from '../../http/validation.js';
import { listMedia, listPendingMedia } from './read-service.js';
import { pendingMediaPageSchema } from './review-schemas.js';
import {
  MAX_VIDEO_BYTES,
  mediaIdsSchema,
  mediaListQuerySchema,
  mediaPageSchema,
  mediaReviewSchema,
  mediaSchema,
  uploadFieldsSchema,
  uploadFormSchema,
  uploadHeadersSchema,
} from './schemas.js';
import { approvePendingMedia, deleteMedia, reorderMedia, reviewMedia } from './service.js';
import { uploadMedia } from './upload-service.js';

export const mediaRoutes = [
  defineRoute({
    operationId: 'listMedia',
    summary: 'The media that the caller may see, oldest first',
    method: 'get',
    path: '/media',
    access: 'public',
    query: mediaListQuerySchema,
    result: mediaPageSchema,
    handle: ({ caller, dependencies, query }) => listMedia(caller, dependencies, query),
  }),
  defineRoute({
    operationId: 'listPendingMedia',
    summary: 'The approval queue, grouped by model',
    method: 'get',
    path: '/media/pending',
    access: 'staff',
    query: pageQuerySchema,
    result: pendingMediaPageSchema,
    handle: ({ dependencies, query }) => listPendingMedia(dependencies, query),
  }),
  defineRoute({
    operationId: 'uploadMedia',
    summary: 'Upload a photo or video, which starts pending',
    method: 'post',
    path: '/media',
    access: 'user',
    headers: uploadHeadersSchema,
    formBody: { contentType: 'multipart/form-data', schema: uploadFormSchema },
    result: mediaSchema,
    status: 201,
    handle: ({ caller, dependencies, headers, request, response }) =>
      receiveUpload(
        { request, response },
        { maxFileBytes: MAX_VIDEO_BYTES, optionalFileFields: ['poster'] },
        ({ fields, file, optionalFiles }) =>
          uploadMedia(caller, dependencies, {
            ...parseInput(uploadFieldsSchema, fields),
            file,
            poster: optionalFiles.poster,
            idempotencyKey: headers['idempotency-key'],
          }),
      ),
  }),
  defineRoute({
    operationId: 'reviewMedia',
    summary: 'Approve or reject a photo or video',
    method: 'patch',
    path: '/media/{id}',
    access: 'staff',
    params: idParamsSchema,
    body: mediaReviewSchema,
    result: mediaSchema,
    handle: ({ dependencies, params, body }) => reviewMedia(dependencies, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteMedia',
    summary: 'Delete a photo or video with its files',
    method: 'delete',
    path: '/media/{id}',
    access: 'user',
    params: idParamsSchema,
    handle: ({ caller, dependencies, params }) => deleteMedia(caller, dependencies, params.id),
  }),
  defineRoute({
    operationId: 'approvePendingMedia',
    summary: 'Approve several of a model’s pending items',
    method: 'post',
    path: '/models/{id}/media-approvals',
    access: 'staff',
    params: idParamsSchema,
    body: mediaIdsSchema,
    handle: ({ dependencies, params, body }) =>
      approvePendingMedia(dependencies, params.id, body.mediaIds),
  }),
  defineRoute({
    operationId: 'reorderMedia',
    summary: 'Set the order of a model’s portfolio',
    method: 'put',
    path: '/models/{id}/media-order',
    access: 'user',
    params: idParamsSchema,
    body: mediaIdsSchema,
    handle: ({ caller, dependencies, params, body }) =>
      reorderMedia(caller, dependencies, params.id, body.mediaIds),
  }),
];
