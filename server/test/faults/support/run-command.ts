import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Returns the command's trimmed standard output; rejects when it fails. */
export async function runCommand(command, commandArguments, options = {}) {
  const { stdout } = await promisify(execFile)(command, commandArguments, options);
  return stdout.trim();
}
