import { parseConfig } from '../config.js';
import { createDatabase } from '../db/database.js';
import { ApiError } from '../http/errors.js';
import { emailSchema } from '../http/field-schemas.js';
import { createLogger } from '../logger.js';
import { INVITATION_LIFETIME_DAYS } from '../modules/invitations/links.js';
import { createAdminInvitationLink } from '../modules/invitations/service.js';
import { systemClock } from '../time/clock.js';

const email = emailSchema.safeParse(process.argv[2]).data;
if (!email) {
  console.error('Usage: npm run admin:invite -- EMAIL, where EMAIL is like name@company.com');
  process.exit(2);
}

const config = parseConfig(process.env);
const database = createDatabase(config.databaseUrl, 1, createLogger(config.logLevel));
try {
  const url = await createAdminInvitationLink({ database, config, clock: systemClock }, email);
  console.log(
    `Single-use invitation for ${email}, valid for ${INVITATION_LIFETIME_DAYS} days:\n${url}`,
  );
} catch (error) {
  if (!(error instanceof ApiError)) throw error;
  console.error(`Cannot invite ${email}: ${error.message}`);
  process.exitCode = 1;
} finally {
  await database.$client.end();
}
