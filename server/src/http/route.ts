import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { Dependencies } from '../dependencies.js';
import type { Caller } from './caller.js';

/** `staff` includes admins; `user` is anyone signed in. */
export type Access = 'public' | 'user' | 'talent' | 'staff' | 'admin';

interface RouteContext<RouteAccess, Params, Query, Headers, Body> {
  caller: RouteAccess extends 'public' ? Caller | null : Caller;
  dependencies: Dependencies;
  params: z.output<Params>;
  query: z.output<Query>;
  headers: z.output<Headers>;
  body: z.output<Body>;
  request: Request;
  response: Response;
}

/** One operation. The same definition drives routing, validation and `openapi.json`. */
export interface Route<
  RouteAccess extends Access = Access,
  Params extends z.ZodObject = z.ZodObject,
  Query extends z.ZodObject = z.ZodObject,
  Headers extends z.ZodObject = z.ZodObject,
  Body extends z.ZodType = z.ZodType,
  Result extends z.ZodType = z.ZodType,
> {
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** OpenAPI syntax: `/models/{id}`. */
  path: string;
  access: RouteAccess;
  /** A path that fails this schema is a 404. */
  params?: Params;
  query?: Query;
  /** Keys are lower case. */
  headers?: Headers;
  /** A JSON body. */
  body?: Body;
  /** Documents a form body, which the handler parses itself. */
  formBody?: {
    contentType: 'multipart/form-data' | 'application/x-www-form-urlencoded';
    schema: z.ZodType;
  };
  /** The JSON response. Fields outside it are stripped. Without it the response is a 204. */
  result?: Result;
  /** Marks a non-JSON response, which the handler sends itself. */
  contentType?: string;
  /** The success status of a JSON response; 200 by default. */
  status?: 200 | 201 | 202;
  handle(
    context: RouteContext<RouteAccess, Params, Query, Headers, Body>,
  ): z.input<Result> | Promise<z.input<Result>>;
}

export function defineRoute<
  RouteAccess extends Access,
  Params extends z.ZodObject,
  Query extends z.ZodObject,
  Headers extends z.ZodObject,
  Body extends z.ZodType,
  Result extends z.ZodType,
>(route: Route<RouteAccess, Params, Query, Headers, Body, Result>): Route {
  return route as Route;
}
