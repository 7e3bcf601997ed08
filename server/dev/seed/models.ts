import { join } from 'node:path';
import { eq } from 'drizzle-orm';
import { getOnlyRow, type Database } from '../../src/db/database.js';
import type { Dependencies } from '../../src/dependencies.js';
import { ingestMedia, type MediaSource } from '../../src/modules/media/ingest.js';
import { media, type MediaRow } from '../../src/modules/media/table.js';
import { models } from '../../src/modules/models/table.js';
import { normalizeSearchText } from '../../src/text/search.js';
import { HOUR_MS } from '../../src/time/durations.js';
import { seedAccount } from './accounts.js';
import { ARTWORK_DIRECTORY, readSeedPicture, readSeedPictures } from './pictures.js';
import { SEED_MODELS, TALENT_MODEL_NAME } from './roster/index.js';
import type { SeedModel } from './roster/seed-model.js';

const APPROVED_AGE_HOURS = 30 * 24;
const VIDEO_INDEX = 2;

interface PortfolioItem {
  source: MediaSource;
  status: MediaRow['status'];
  ageHours: number;
}

async function loadPortfolio(definition: SeedModel): Promise<PortfolioItem[]> {
  const { directoryName, hasVideo, additionalPhotos = [] } = definition;
  const pictures = await readSeedPictures(directoryName);
  const sources = pictures.map((image): MediaSource => ({ kind: 'photo', image }));
  if (hasVideo) {
    const path = join(ARTWORK_DIRECTORY, directoryName, 'showreel.mp4');
    sources.splice(VIDEO_INDEX, 0, { kind: 'video', path, poster: pictures.at(-1) });
  }
  const items = sources.map((source): PortfolioItem => ({
    source,
    status: 'approved',
    ageHours: APPROVED_AGE_HOURS,
  }));
  for (const photo of additionalPhotos) {
    const image = await readSeedPicture(photo.directoryName ?? directoryName, photo.index);
    items.push({
      source: { kind: 'photo', image },
      status: photo.status,
      ageHours: photo.ageHours,
    });
  }
  return items;
}

async function seedModel(dependencies: Dependencies, definition: SeedModel): Promise<void> {
  const { database, mediaStorage, clock } = dependencies;
  const { profile } = definition;
  const { id: modelId } = await database
    .insert(models)
    .values({
      ...profile,
      searchName: normalizeSearchText(profile.displayName),
      published: true,
      updatedAt: clock.now(),
    })
    .returning({ id: models.id })
    .then(getOnlyRow);
  if (profile.displayName === TALENT_MODEL_NAME) await seedAccount(dependencies, 'talent', modelId);

  const items = await loadPortfolio(definition);
  const rows = await Promise.all(
    items.map(async ({ source, status, ageHours }, order) => ({
      ...(await ingestMedia(mediaStorage, source)),
      modelId,
      order,
      status,
      createdAt: new Date(clock.now().getTime() - ageHours * HOUR_MS),
    })),
  );
  await database.insert(media).values(rows);
}

export async function seedModels(dependencies: Dependencies): Promise<void> {
  for (const definition of SEED_MODELS) await seedModel(dependencies, definition);
}

export async function getSeededModelId(database: Database, displayName: string): Promise<string> {
  const [model] = await database.select().from(models).where(eq(models.displayName, displayName));
  if (!model) throw new Error(`No seeded model has displayName "${displayName}"`);
  return model.id;
}
