import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { findFreePort } from './findFreePort';

export interface RunningPreview {
  /** The origin, with no trailing slash. */
  url: string;
  /** The API port that the scenarios store in Settings. */
  apiPort: number;
  stop(): Promise<void>;
}

const ADDRESS_PATTERN = /Sconce preview: (http:\S+)\/\n/;

/** Runs the preview's server on a free port. Resolves once its bundle is built. */
export async function startPreview(): Promise<RunningPreview> {
  const apiPort = await findFreePort();
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/server/main.ts'],
    {
      cwd: path.resolve(__dirname, '..'),
      env: {
        ...process.env,
        PORT: '0',
        API_PORT: String(apiPort),
        // Metro does not watch files when CI is set.
        CI: 'true',
        NODE_ENV: 'development',
      },
      stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
    },
  );
  const exited = once(child, 'exit');

  const url = await new Promise<string>((resolve, reject) => {
    let output = '';
    child.stdout?.on('data', chunk => {
      output += chunk;
      const match = ADDRESS_PATTERN.exec(output);
      if (match) {
        resolve(match[1]);
      }
    });
    exited.then(
      ([code]) => reject(new Error(`The preview exited with code ${code}`)),
      reject,
    );
  });

  return {
    url,
    apiPort,
    async stop() {
      child.kill();
      await exited;
    },
  };
}
