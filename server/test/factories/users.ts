import { hashPassword } from '../../src/modules/auth/passwords.js';

export const PASSWORD = 'monsoon-marigold';

const passwordHash = await hashPassword(PASSWORD);

/** Like `server.signIn`, for a user whose password is `PASSWORD`. */
export function signInWithPassword(server, role, userValues = {}) {
  return server.signIn(role, { passwordHash, ...userValues });
}
