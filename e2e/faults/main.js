// Sends 10,000 writes to the production server while faults are injected, then checks what was stored.
import { createTemporaryServer } from '@stoopside/dev/server/createTemporaryServer';
import { exitOnError } from '@stoopside/server/errors';
import { checkOutages } from './checkOutages.js';
import { checkWrites } from './checkWrites.js';
import { startFaultyDeployment } from './faultyDeployment.js';
import { connectClient, createChatPair, sendWrites } from './workload.js';

const CHAT_COUNT = 100;
const WRITES_PER_FAULT = 160;
const TIME_LIMIT_MS = 15 * 60_000;

async function runWorkload(deployment, members) {
  let acknowledgedCount = 0;
  let pendingFault = Promise.resolve();

  // Each fault starts while other members' writes are in flight. New writes wait for it to end.
  function handleAcknowledgment() {
    acknowledgedCount += 1;
    if (acknowledgedCount % WRITES_PER_FAULT === 0) {
      pendingFault = pendingFault.then(deployment.injectNextFault);
    }
    return pendingFault;
  }

  const signal = AbortSignal.timeout(TIME_LIMIT_MS);
  const clients = await Promise.all(members.map((member) => connectClient(deployment.url, member)));
  return Promise.all(
    clients.map((client) => sendWrites(client, { signal, onAcknowledgment: handleAcknowledgment })),
  );
}

async function main() {
  const setupServer = await createTemporaryServer();
  const deployment = await startFaultyDeployment(setupServer);
  try {
    const members = [];
    for (let index = 0; index < CHAT_COUNT; index += 1) {
      members.push(...(await createChatPair(setupServer)));
    }
    const results = await runWorkload(deployment, members);
    const failureCounts = {
      ...(await checkWrites(setupServer, results)),
      ...(await checkOutages(setupServer, deployment)),
    };
    const report = {
      acknowledgedWrites: results.flatMap(({ acknowledgedTexts }) => acknowledgedTexts).length,
      retries: results.reduce((sum, { retryCount }) => sum + retryCount, 0),
      ...deployment.faultCounts,
      ...failureCounts,
    };
    process.stdout.write(`${JSON.stringify(report, null, 2)}\n`);
    process.exitCode = Object.values(failureCounts).some((count) => count > 0) ? 1 : 0;
  } finally {
    await deployment.close();
    await setupServer.close();
  }
}

main().catch(exitOnError);
