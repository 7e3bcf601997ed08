import { z } from 'zod';
import { idParamsSchema } from '../../http/field-schemas.js';
import { defineRoute } from '../../http/route.js';
import { filePartSchema, MAX_PHOTO_BYTES, receiveUpload } from '../../http/uploads.js';
import { addArticleImage } from './image-service.js';
import { getArticle, listArticles } from './read-service.js';
import {
  articleChangesSchema,
  articleImageSchema,
  articleInputSchema,
  articleListQuerySchema,
  articlePageSchema,
  articleSchema,
} from './schemas.js';
import { createArticle, deleteArticle, updateArticle } from './write-service.js';

export const articleRoutes = [
  defineRoute({
    operationId: 'listArticles',
    summary: 'Published articles, newest first; staff get drafts with `published=false`',
    method: 'get',
    path: '/articles',
    access: 'public',
    query: articleListQuerySchema,
    result: articlePageSchema,
    handle: ({ caller, dependencies, query }) => listArticles(caller, dependencies, query),
  }),
  defineRoute({
    operationId: 'getArticle',
    summary: 'An article with its body and images; only staff get a draft',
    method: 'get',
    path: '/articles/{id}',
    access: 'public',
    params: idParamsSchema,
    result: articleSchema,
    handle: ({ caller, dependencies, params }) => getArticle(caller, dependencies, params.id),
  }),
  defineRoute({
    operationId: 'createArticle',
    summary: 'Start a draft',
    method: 'post',
    path: '/articles',
    access: 'staff',
    body: articleInputSchema,
    result: articleSchema,
    status: 201,
    async handle({ caller, dependencies, body }) {
      const articleId = await createArticle(dependencies, body);
      return getArticle(caller, dependencies, articleId);
    },
  }),
  defineRoute({
    operationId: 'updateArticle',
    summary: 'Edit, publish or unpublish an article',
    method: 'patch',
    path: '/articles/{id}',
    access: 'staff',
    params: idParamsSchema,
    body: articleChangesSchema,
    result: articleSchema,
    async handle({ caller, dependencies, params, body }) {
      await updateArticle(dependencies, params.id, body);
      return getArticle(caller, dependencies, params.id);
    },
  }),
  defineRoute({
    operationId: 'deleteArticle',
    summary: 'Delete an article and its images',
    method: 'delete',
    path: '/articles/{id}',
    access: 'staff',
    params: idParamsSchema,
    handle: ({ dependencies, params }) => deleteArticle(dependencies, params.id),
  }),
  defineRoute({
    operationId: 'uploadArticleImage',
    summary: 'Upload an image for the article’s cover or body',
    method: 'post',
    path: '/articles/{id}/images',
    access: 'staff',
    params: idParamsSchema,
    formBody: { contentType: 'multipart/form-data', schema: z.object({ file: filePartSchema }) },
    result: articleImageSchema,
    status: 201,
    handle: ({ dependencies, params, request, response }) =>
      receiveUpload({ request, response }, { maxFileBytes: MAX_PHOTO_BYTES }, ({ file }) =>
        addArticleImage(dependencies, params.id, file.path),
      ),
  }),
];
