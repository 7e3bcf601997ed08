import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import type { z } from 'zod';
import { parseInput } from './validation.js';

const parseUrlEncoded = promisify(express.urlencoded({ limit: '8kb' }));

/** Reads the body that an HTML form posted, or throws a 422 if it fails `schema`. */
export async function parseFormBody<Schema extends z.ZodType>(
  request: Request,
  response: Response,
  schema: Schema,
): Promise<z.output<Schema>> {
  await parseUrlEncoded(request, response);
  return parseInput(schema, request.body ?? {});
}
