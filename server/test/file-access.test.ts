import { expect, test } from 'vitest';
import { insertModel } from './factories/models.js';
import { insertStoredPhoto, processSolidPhoto } from './factories/stored-photos.js';
import { ACTOR_NAMES, insertScenario } from './support/scenario.js';
import { useTestServer } from './support/test-server.js';

const STAFF = ['staff', 'admin'];

const server = useTestServer();

/** Inserts a file of each kind, with the API path whose response links to it. */
async function insertFiles() {
  const scenario = await insertScenario(server);
  const unpublishedModel = await insertModel(server, { published: false });
  const unpublishedPhoto = await insertStoredPhoto(
    server,
    unpublishedModel.id,
    await processSolidPhoto('teal'),
  );
  const describePhoto = ({ modelId, storagePath }) => ({
    filePath: `/files/${storagePath}`,
    recordPath: `/models/${modelId}`,
  });
  const describeCover = ({ id, coverImageId }) => ({
    filePath: `/files/articles/${coverImageId}/full.jpg`,
    recordPath: `/articles/${id}`,
  });
  return {
    actors: scenario.actors,
    files: {
      'an approved photo': describePhoto(scenario.approvedPhoto),
      'a pending photo': describePhoto(scenario.pendingPhoto),
      'a rejected photo': describePhoto(scenario.rejectedPhoto),
      'an unpublished model’s photo': describePhoto(unpublishedPhoto),
      'a published article’s cover': describeCover(scenario.article),
      'a draft article’s cover': describeCover(scenario.draftArticle),
    },
  };
}

/** Tries the URL that the API gives `actor` for the file or, without one, the bare path. */
async function canDownload(actor, { filePath, recordPath }) {
  const { text } = await actor.get(recordPath);
  const url = text.split('"').find((value) => value.startsWith(filePath)) ?? filePath;
  return (await actor.get(url)).ok;
}

test.each([
  ['an approved photo', ACTOR_NAMES],
  ['a pending photo', ['owner', ...STAFF]],
  ['a rejected photo', ['owner', ...STAFF]],
  ['an unpublished model’s photo', STAFF],
  ['a published article’s cover', ACTOR_NAMES],
  ['a draft article’s cover', STAFF],
])('%s can be downloaded by %j', async (fileName, expectedActorNames) => {
  const { actors, files } = await insertFiles();

  const results = await Promise.all(
    ACTOR_NAMES.map((name) => canDownload(actors[name], files[fileName])),
  );

  expect(ACTOR_NAMES.filter((_, index) => results[index])).toEqual(expectedActorNames);
});
