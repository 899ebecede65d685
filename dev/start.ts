import { existsSync, rmSync, writeFileSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';

import { getLocalUrl, getPorts, portOffset } from './ports';
import { runTogether, SERVER_COMMANDS } from './processes';
import { seedDatabase } from './seed/seed';

const HEALTH_POLL_INTERVAL_MS = 250;

const dataDirectory = `.dev-data/${portOffset}`;
const seedMarkerPath = `${dataDirectory}/seed-complete`;
const ports = getPorts();
const apiUrl = getLocalUrl(ports.api);

async function waitUntilHealthy(): Promise<void> {
  while (!(await fetch(`${apiUrl}/health`).catch(() => null))?.ok) {
    await setTimeout(HEALTH_POLL_INTERVAL_MS, undefined, { ref: false });
  }
}

async function startStack(): Promise<void> {
  const isSeeded = existsSync(seedMarkerPath);
  // An interrupted seed starts over.
  if (!isSeeded) rmSync(dataDirectory, { force: true, recursive: true });

  const { commands } = runTogether([
    ...SERVER_COMMANDS,
    { name: 'preview', command: 'tsx dev/preview/serve.ts' },
    { name: 'console', command: 'npm run -s dev -w console -- --logLevel warn' },
  ]);

  try {
    await waitUntilHealthy();
    if (!isSeeded) {
      console.log('Seeding the dev database…');
      await seedDatabase(apiUrl);
      writeFileSync(seedMarkerPath, '');
    }
  } catch (error) {
    console.error(error);
    process.exitCode = 1;
    for (const command of commands) command.kill();
    return;
  }

  console.log(`
RangeSeal is running. Ctrl-C stops it.

  Phone preview  ${getLocalUrl(ports.preview)}
  Console        ${getLocalUrl(ports.console)}/console/
  API            ${apiUrl}
  Captured mail  ${apiUrl}/dev/mail
  Logins         dev/accounts.json
`);
}

void startStack();
