import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream';
import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer from 'multer';
import { z } from 'zod';
import { isSystemError } from '../storage/system-errors.js';
import { withTemporaryDirectory } from '../storage/temporary-directory.js';
import { ApiError, createFieldError } from './errors.js';

export const MEGABYTE = 1024 * 1024;
export const MAX_PHOTO_BYTES = 10 * MEGABYTE;

// A request can also hold a poster, text parts and multipart boundaries.
const MAX_OTHER_PARTS_BYTES = MAX_PHOTO_BYTES + MEGABYTE;

// A larger buffer stores an upload sooner, and delays other requests more meanwhile.
const WRITE_BUFFER_BYTES = 256 * 1024;
const TEXT_FIELD_LIMITS = { fields: 10, fieldSize: 1024, fieldNestingDepth: 0 };

/** Documents a file part in a route's `formBody`. */
export const filePartSchema = z.string().meta({ format: 'binary' });

export interface UploadedFile {
  path: string;
  size: number;
}

export interface Upload {
  /** The text parts, not yet validated. */
  fields: unknown;
  /** The part named `file`. */
  file: UploadedFile;
  optionalFiles: Partial<Record<string, UploadedFile>>;
}

interface UploadOptions {
  maxFileBytes: number;
  optionalFileFields?: string[];
}

export function createFileSizeError(field: string, maxBytes: number): ApiError {
  const message = `This file is over the limit of ${maxBytes / MEGABYTE} MB.`;
  return new ApiError(413, message, { errors: [{ field, message }] });
}

function createIncompleteUploadError(): ApiError {
  return new ApiError(400, 'The upload didn’t arrive in full. Please try again.');
}

function toUploadError(error: unknown, maxFileBytes: number): unknown {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return createFileSizeError(error.field ?? 'file', maxFileBytes);
  }
  if (error instanceof multer.MulterError) {
    return new ApiError(422, 'This upload has more parts than we expect. Send one file at a time.');
  }
  return isSystemError(error) ? error : createIncompleteUploadError();
}

/** Multer's disk storage writes 64 KB per event loop iteration, which is slow on a busy server. */
function createStorageEngine(directory: string): multer.StorageEngine {
  return {
    _handleFile(_request, file, callback) {
      const path = join(directory, randomUUID());
      const output = createWriteStream(path, { highWaterMark: WRITE_BUFFER_BYTES });
      pipeline(file.stream, output, (error) =>
        callback(error, { path, size: output.bytesWritten }),
      );
    },
    // `receiveUpload` removes the whole directory.
    _removeFile: (_request, _file, callback) => callback(null),
  };
}

async function parseUpload(
  request: Request,
  response: Response,
  directory: string,
  { maxFileBytes, optionalFileFields = [] }: UploadOptions,
): Promise<Upload> {
  // Multer would wait forever for a request that was aborted before it started listening.
  if (request.destroyed) throw createIncompleteUploadError();
  if (Number(request.headers['content-length']) > maxFileBytes + MAX_OTHER_PARTS_BYTES) {
    throw createFileSizeError('file', maxFileBytes);
  }
  const parseMultipart = multer({
    storage: createStorageEngine(directory),
    limits: { ...TEXT_FIELD_LIMITS, fileSize: maxFileBytes },
  }).fields(['file', ...optionalFileFields].map((name) => ({ name, maxCount: 1 })));
  try {
    await promisify(parseMultipart)(request, response);
  } catch (error) {
    throw toUploadError(error, maxFileBytes);
  }

  const parts = Object.values(request.files ?? {}).flat();
  const { file, ...optionalFiles } = Object.fromEntries<UploadedFile>(
    parts.map((part) => [part.fieldname, part]),
  );
  if (!file) throw createFieldError('file', 'Choose a file to upload.');
  if (file.size === 0) throw createFieldError('file', 'This file is empty.');
  return { fields: request.body, file, optionalFiles };
}

/**
 * Streams a multipart request to temporary files and calls `handleUpload` with them. The files are
 * removed afterwards, also when the request is refused or aborted.
 */
export function receiveUpload<Result>(
  { request, response }: { request: Request; response: Response },
  options: UploadOptions,
  handleUpload: (upload: Upload) => Promise<Result>,
): Promise<Result> {
  return withTemporaryDirectory(async (directory) =>
    handleUpload(await parseUpload(request, response, directory, options)),
  );
}
