import { createLogger } from '../../src/logger.js';

/** Returns the production logger, with the lines that it writes. */
export function createLogRecorder() {
  const logLines = [];
  const logger = createLogger('debug', { write: (line) => logLines.push(JSON.parse(line)) });
  return { logger, logLines };
}
