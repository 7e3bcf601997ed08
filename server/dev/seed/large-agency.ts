import { symlink } from 'node:fs/promises';
import { join } from 'node:path';
import { eq, isNull, lte, or } from 'drizzle-orm';
import { fillDatabase } from '../../benchmarks/support/data-sets.js';
import { getOnlyRow } from '../../src/db/database.js';
import type { Dependencies } from '../../src/dependencies.js';
import { getMediaDirectory, ingestMedia } from '../../src/modules/media/ingest.js';
import { media } from '../../src/modules/media/table.js';
import { models } from '../../src/modules/models/table.js';
import { users } from '../../src/modules/users/table.js';
import { seedAccount } from './accounts.js';
import { readSeedPicture } from './pictures.js';
import { SEED_MODELS } from './roster/index.js';
import { seedStaff } from './seed.js';

const MAX_COVER_ORDER = 2;

/** Links covers, pending media and one model's portfolio to the files of a few seed pictures. */
async function linkMediaFiles(
  { config, database, mediaStorage }: Dependencies,
  modelId: string,
): Promise<void> {
  const getPath = (mediaId: string): string =>
    join(config.mediaDirectory, getMediaDirectory(mediaId));
  const picturePaths: string[] = [];
  for (const { directoryName } of SEED_MODELS) {
    const image = await readSeedPicture(directoryName, 0);
    picturePaths.push(getPath((await ingestMedia(mediaStorage, { kind: 'photo', image })).id));
  }
  const rows = await database
    .select({ id: media.id })
    .from(media)
    .where(
      or(
        lte(media.order, MAX_COVER_ORDER),
        eq(media.status, 'pending'),
        eq(media.modelId, modelId),
      ),
    );
  for (const [index, { id }] of rows.entries()) {
    await symlink(picturePaths[index % picturePaths.length] as string, getPath(id));
  }
}

/** The server benchmark's `1x` data set with the test logins, and all 2,000 models in one list. */
export async function seedLargeAgency(dependencies: Dependencies): Promise<void> {
  const { config, database } = dependencies;
  await fillDatabase(config.databaseUrl, 1);
  await database.update(models).set({ division: 'women', published: true });
  const { modelId } = await database
    .select({ modelId: models.id })
    .from(models)
    .leftJoin(users, eq(users.modelId, models.id))
    .where(isNull(users.id))
    .limit(1)
    .then(getOnlyRow);
  await seedStaff(dependencies);
  await seedAccount(dependencies, 'talent', modelId);
  await linkMediaFiles(dependencies, modelId);
}
