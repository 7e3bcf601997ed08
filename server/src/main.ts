import { parseConfig } from './config.js';
import { createLogger } from './logger.js';
import { createSmtpMailer } from './mail/mailer.js';
import { startServer } from './server.js';
import { systemClock } from './time/clock.js';

const config = parseConfig(process.env);
const logger = createLogger(config.logLevel);
const mailer = createSmtpMailer(config.smtpUrl, config.mailFrom);
const server = await startServer({ config, logger, mailer, clock: systemClock });
logger.info({ port: server.port }, 'Server started');

for (const signal of ['SIGTERM', 'SIGINT']) {
  process.once(signal, async () => {
    logger.info({ signal }, 'Server stopping');
    await server.stop();
    process.exit(0);
  });
}
