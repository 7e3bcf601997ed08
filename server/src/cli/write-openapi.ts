import { writeFile } from 'node:fs/promises';
import { createOpenApiDocument } from '../http/openapi.js';
import { routes } from '../routes.js';

const outputUrl = new URL('../../openapi.json', import.meta.url);
await writeFile(outputUrl, `${JSON.stringify(createOpenApiDocument(routes), null, 2)}\n`);
