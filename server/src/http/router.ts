import express, { Router, type Request, type RequestHandler, type Response } from 'express';
import { z } from 'zod';
import type { Dependencies } from '../dependencies.js';
import { authenticate } from '../modules/auth/sessions.js';
import type { Caller, Role } from './caller.js';
import {
  ApiError,
  createForbiddenError,
  createNotFoundError,
  createUnauthorizedError,
} from './errors.js';
import type { Access, Route } from './route.js';
import { parseInput } from './validation.js';

const MAX_JSON_BODY_SIZE = '512kb';

const ALLOWED_ROLES: Record<Exclude<Access, 'public'>, Role[]> = {
  user: ['talent', 'staff', 'admin'],
  talent: ['talent'],
  staff: ['staff', 'admin'],
  admin: ['admin'],
};

async function authorizeRequest(
  dependencies: Dependencies,
  request: Request,
  access: Access,
): Promise<Caller | null> {
  const accessToken = request.headers.authorization?.replace(/^Bearer /i, '');
  const caller = accessToken ? await authenticate(dependencies, accessToken) : null;
  if (access === 'public') return caller;
  if (!caller) throw createUnauthorizedError();
  if (!ALLOWED_ROLES[access].includes(caller.role)) throw createForbiddenError();
  return caller;
}

async function runRoute(
  route: Route,
  dependencies: Dependencies,
  request: Request,
  response: Response,
): Promise<void> {
  const caller = await authorizeRequest(dependencies, request, route.access);
  const params = route.params?.safeParse(request.params);
  if (params?.error) throw createNotFoundError('page');
  // Express skips a body of another type, which would turn a PATCH into a silent no-op.
  if (route.body && request.is('json') === false) {
    throw new ApiError(415, 'We couldn’t read that request.');
  }

  const result = await route.handle({
    caller,
    dependencies,
    params: params?.data ?? {},
    query: route.query ? parseInput(route.query, request.query) : {},
    headers: route.headers ? parseInput(route.headers, request.headers) : {},
    body: route.body ? parseInput(route.body, request.body ?? {}) : undefined,
    request,
    response,
  });

  if (route.contentType) return;
  response.set('Cache-Control', 'no-store');
  if (route.result) response.status(route.status ?? 200).json(route.result.parse(result));
  else response.status(204).end();
}

export function createRouter(routes: Route[], dependencies: Dependencies): Router {
  const router = Router();
  const parseJson = express.json({ limit: MAX_JSON_BODY_SIZE });
  for (const route of routes) {
    const expressPath = route.path.replace(/\{(\w+)\}/g, ':$1');
    const bodyParsers: RequestHandler[] = route.body ? [parseJson] : [];
    const compiledRoute = { ...route, result: route.result && z.compile(route.result) };
    router[route.method](expressPath, ...bodyParsers, (request, response) =>
      runRoute(compiledRoute, dependencies, request, response),
    );
  }
  return router;
}
