import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { inject } from 'vitest';

/** The production entry point as a child process. Each `start` listens on a new port. */
export class ServerProcess {
  url;
  logLines = [];
  private child;
  private exitPromise;

  constructor(private readonly environment) {}

  /** Rejects with the process's output if it exits instead of listening. */
  start() {
    this.child = spawn(process.execPath, ['dist/main.js'], {
      cwd: inject('releaseDirectory'),
      env: this.environment,
    });
    this.exitPromise = once(this.child, 'close');
    let output = '';
    this.child.stderr.on('data', (chunk) => (output += chunk));

    return new Promise((resolve, reject) => {
      createInterface(this.child.stdout).on('line', (text) => {
        output += text;
        const line = JSON.parse(text);
        this.logLines.push(line);
        if (line.msg !== 'Server started') return;
        this.url = `http://127.0.0.1:${line.port}`;
        resolve(this);
      });
      this.exitPromise.then(([code]) => reject(new Error(`Exited with code ${code}: ${output}`)));
    });
  }

  /** Sends `signal` and returns the exit code. */
  async kill(signal = 'SIGKILL') {
    this.child.kill(signal);
    const [exitCode] = await this.exitPromise;
    return exitCode;
  }

  hasLogged(message) {
    return this.logLines.some(({ msg }) => msg === message);
  }
}
