import type { ConcurrentlyCommandInput, ConcurrentlyResult } from 'concurrently';

import { concurrently } from 'concurrently';

function createPythonCommand(name: string, script: string): ConcurrentlyCommandInput {
  return { name, command: `poetry -C server run python ../dev/server/${script}` };
}

export const SERVER_COMMANDS = [
  createPythonCommand('api', 'run_api.py'),
  createPythonCommand('worker', 'run_worker.py'),
];

/** Runs `commands` until one of them exits or this process is interrupted, then stops them all. */
export function runTogether(commands: ConcurrentlyCommandInput[]): ConcurrentlyResult {
  const processes = concurrently(commands, {
    killOthersOn: ['success', 'failure'],
    prefixColors: 'auto',
  });
  processes.result.catch(() => {
    process.exitCode = 1;
  });
  return processes;
}
