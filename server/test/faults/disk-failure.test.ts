import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { createJpeg, createVideo, postMedia } from '../factories/media-files.js';
import { createAgent } from './support/clients.js';
import { useDeployment } from './support/deployment.js';

const deployment = useDeployment();

test.each([
  ['photo', createJpeg],
  ['video', createVideo],
])('a %s that cannot be written gets a 500 and leaves no row', async (kind, createContent) => {
  const server = await deployment.startServer();
  const admin = createAgent(server, await deployment.createAdmin(server));
  // A file at the directory's path fails every write, even for root.
  await writeFile(join(deployment.environment.MEDIA_DIRECTORY, 'media'), '');

  await postMedia(admin, deployment.modelId, await createContent(), kind).expect(500);

  expect(await deployment.queryRows('select from media')).toEqual([]);
});
