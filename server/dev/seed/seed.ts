import type { Config } from '../../src/config.js';
import { createDatabase } from '../../src/db/database.js';
import type { Dependencies } from '../../src/dependencies.js';
import { createLogger } from '../../src/logger.js';
import { createDiskMediaStorage } from '../../src/storage/disk-media-storage.js';
import { systemClock } from '../../src/time/clock.js';
import { FakeEventPublisher } from '../stand-ins/fake-event-publisher.js';
import { InMemoryMailer } from '../stand-ins/in-memory-mailer.js';
import { seedAccount } from './accounts.js';
import { seedArticles } from './articles.js';
import { seedAuditions } from './auditions.js';
import { seedBookings } from './bookings.js';
import { seedCheckIns } from './check-ins.js';
import { seedClients } from './clients.js';
import { seedEnquiries } from './enquiries.js';
import { seedInvitations } from './invitations.js';
import { seedModels } from './models.js';

export async function seedStaff(dependencies: Dependencies): Promise<void> {
  await seedAccount(dependencies, 'admin');
  await seedAccount(dependencies, 'staff');
}

/** The part of the demo agency that stays valid from one day to the next. */
export async function seedAgencyRecords(dependencies: Dependencies): Promise<void> {
  await seedStaff(dependencies);
  await seedModels(dependencies);
  await seedInvitations(dependencies);
  await seedClients(dependencies);
  await seedArticles(dependencies);
}

/** Adds the enquiries and work around the current time to `seedAgencyRecords`. */
export async function seedAgencySchedule(dependencies: Dependencies): Promise<void> {
  await seedEnquiries(dependencies);
  await seedBookings(dependencies);
  await seedCheckIns(dependencies);
  await seedAuditions(dependencies);
}

export async function seedAgency(dependencies: Dependencies): Promise<void> {
  await seedAgencyRecords(dependencies);
  await seedAgencySchedule(dependencies);
}

/** Runs `seed` against the configured database and media directory. */
export async function runSeed(
  config: Config,
  seed: (dependencies: Dependencies) => Promise<void>,
): Promise<void> {
  const logger = createLogger(config.logLevel);
  const database = createDatabase(config.databaseUrl, config.databasePoolSize, logger);
  try {
    await seed({
      config,
      logger,
      database,
      clock: systemClock,
      mediaStorage: createDiskMediaStorage(config.mediaDirectory),
      mailer: new InMemoryMailer(),
      eventPublisher: new FakeEventPublisher(),
    });
  } finally {
    await database.$client.end();
  }
}
