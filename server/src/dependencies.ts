import type { Logger } from 'pino';
import type { Config } from './config.js';
import type { Database } from './db/database.js';
import type { Mailer } from './mail/mailer.js';
import type { EventPublisher } from './realtime/event-publisher.js';
import type { MediaStorage } from './storage/media-storage.js';
import type { Clock } from './time/clock.js';

export interface Dependencies {
  database: Database;
  mediaStorage: MediaStorage;
  mailer: Mailer;
  eventPublisher: EventPublisher;
  clock: Clock;
  config: Config;
  logger: Logger;
}
