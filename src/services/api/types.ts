import type { components, paths } from './schema.generated';

export type Schemas = components['schemas'];

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths that support `M`. */
export type PathWith<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends { responses: unknown } ? P : never;
}[keyof paths];

type Json<Content> = Content extends { content: { 'application/json': infer Value } }
  ? Value
  : undefined;

type Parameter<Operation, Location extends string> = Operation extends {
  parameters: { [Key in Location]?: infer Value };
}
  ? Value
  : never;

export type Query<M extends Method, P extends keyof paths> = Parameter<paths[P][M], 'query'>;

export type Body<M extends Method, P extends keyof paths> = paths[P][M] extends {
  requestBody: infer Content;
}
  ? Json<Content>
  : undefined;

export type Result<M extends Method, P extends keyof paths> = paths[P][M] extends {
  responses: infer Responses;
}
  ? Json<Responses[Extract<keyof Responses, 200 | 201 | 202 | 204>]>
  : never;

export interface RequestOptions<M extends Method, P extends keyof paths> {
  params?: Parameter<paths[P][M], 'path'>;
  query?: Query<M, P>;
  headers?: Parameter<paths[P][M], 'header'>;
  body?: Body<M, P>;
}

/** A request with its types erased, in a form that can be stored. */
export interface ApiRequest {
  method: Method;
  path: string;
  params?: unknown;
  query?: unknown;
  headers?: unknown;
  body?: unknown;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
