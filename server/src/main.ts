import { access, constants, mkdir } from 'node:fs/promises';
import { parseProductionConfig } from './config.js';
import { createLogger } from './logger.js';
import { createSmtpMailer } from './mail/mailer.js';
import { startServer } from './server.js';
import { systemClock } from './time/clock.js';

// A slow upload, or a socket whose phone has lost its signal, must not block a deployment.
const SHUTDOWN_TIMEOUT_MS = 25_000;

const config = parseProductionConfig(process.env);
const logger = createLogger(config.logLevel);

// Node's own report would print the error's properties, which can hold a query's parameters.
process.on('uncaughtException', (error) => {
  logger.fatal({ error }, 'Server crashed');
  process.exit(1);
});

await mkdir(config.mediaDirectory, { recursive: true });
await access(config.mediaDirectory, constants.W_OK);

const mailer = createSmtpMailer(config.smtpUrl, config.mailFrom);
const server = await startServer({ config, logger, mailer, clock: systemClock });

let isStopping = false;

async function shutDown(signal: NodeJS.Signals): Promise<void> {
  // npm forwards a signal that the process may also have received directly.
  if (isStopping) return;
  isStopping = true;
  logger.info({ signal }, 'Server stopping');
  setTimeout(() => {
    logger.warn({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'Shutdown timed out');
    process.exit(0);
  }, SHUTDOWN_TIMEOUT_MS);
  await server.stop();
  logger.info('Server stopped');
  process.exit(0);
}

process.on('SIGTERM', shutDown).on('SIGINT', shutDown);
logger.info({ port: server.port }, 'Server started');
