import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { onTestFinished, vi } from 'vitest';

import type { Environment } from '../../src/config';

/** Runs `entryPath`, which is relative to the package root, with only `environment` set. */
export function spawnEntry(entryPath: string, environment: Environment) {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    cwd: new URL('../..', import.meta.url),
    env: environment,
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => (output += chunk));
  const exitResult = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));

  function sendSignal(signal: NodeJS.Signals) {
    child.kill(signal);
    return exitResult;
  }
  onTestFinished(async () => void (await sendSignal('SIGKILL')));

  return {
    exitResult,
    sendSignal,
    /** Resolves with the first capture group of `pattern`. */
    waitForOutput(pattern: RegExp): Promise<string> {
      return vi.waitFor(
        () => {
          const capture = output.match(pattern)?.[1];
          if (!capture) throw new Error(`output does not match ${pattern}:\n${output}`);
          return capture;
        },
        { timeout: 30_000 },
      );
    },
  };
}
