// Each file operation waits for an event loop iteration, and those are long on a busy server.
import { createHook } from 'node:async_hooks';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { describe, expect, test } from 'vitest';
import { createLargestVideo, createUploadForm } from '../benchmarks/support/media-files.js';
import { receiveUpload } from '../src/http/uploads.js';
import { ingestMedia } from '../src/modules/media/ingest.js';
import { createDiskMediaStorage } from '../src/storage/disk-media-storage.js';
import { createTestDirectory } from './support/temporary-directory.js';

const SOCKET_CHUNK_BYTES = 64 * 1024;
// One pass over the video in 64 KB chunks would take 1,600.
const MAX_OPERATION_COUNT = 1000;

const video = await createLargestVideo();

async function countFileOperations(action) {
  let operationCount = 0;
  const hook = createHook({
    init(_asyncId, type) {
      if (type.startsWith('FSREQ')) operationCount += 1;
    },
  }).enable();
  await action().finally(() => hook.disable());
  return operationCount;
}

/** Returns a multipart request whose whole body is ready, so that no network limits its speed. */
async function createUploadRequest(content) {
  const form = new Response(createUploadForm(content));
  const body = Buffer.from(await form.arrayBuffer());
  const chunks = [];
  for (let offset = 0; offset < body.length; offset += SOCKET_CHUNK_BYTES) {
    chunks.push(body.subarray(offset, offset + SOCKET_CHUNK_BYTES));
  }
  const headers = { ...Object.fromEntries(form.headers), 'content-length': String(body.length) };
  return Object.assign(Readable.from(chunks), { headers });
}

describe('a 100 MB video', () => {
  test('is received in few file operations', async () => {
    const request = await createUploadRequest(video);

    const operationCount = await countFileOperations(() =>
      receiveUpload({ request }, { maxFileBytes: video.length + 1 }, async () => undefined),
    );

    expect(operationCount).toBeGreaterThan(0);
    expect(operationCount).toBeLessThan(MAX_OPERATION_COUNT);
  });

  test('is remuxed and stored in few file operations', async () => {
    const directory = await createTestDirectory();
    const path = join(directory, 'upload');
    await writeFile(path, video);

    const operationCount = await countFileOperations(() =>
      ingestMedia(createDiskMediaStorage(directory), { kind: 'video', path }),
    );

    expect(operationCount).toBeGreaterThan(0);
    expect(operationCount).toBeLessThan(MAX_OPERATION_COUNT);
  });
});
