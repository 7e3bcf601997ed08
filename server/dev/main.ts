import pretty from 'pino-pretty';
import { createLogger } from '../src/logger.js';
import { startServer } from '../src/server.js';
import { systemClock } from '../src/time/clock.js';
import { loadDevelopmentConfig } from './config.js';
import { ConsoleMailer } from './stand-ins/console-mailer.js';

const config = loadDevelopmentConfig();
const logger = createLogger(config.logLevel, pretty());
await startServer({ config, logger, mailer: new ConsoleMailer(), clock: systemClock });
