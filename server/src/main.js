import { createDiskMediaStore } from './adapters/diskMediaStore.js';
import { createSmtpMailer } from './adapters/smtpMailer.js';
import { systemClock } from './adapters/systemClock.js';
import { readConfig } from './config.js';
import { createServer } from './createServer.js';
import { migrateDatabase } from './db/migrate.js';
import { connectPool } from './db/pool.js';
import { exitOnError } from './errors.js';

async function main() {
  const config = readConfig(process.env);
  const pool = await connectPool(config);
  await migrateDatabase(config.databaseUrl);

  const server = await createServer({
    config,
    pool,
    clock: systemClock,
    mailer: createSmtpMailer(config),
    pushSender: null,
    mediaStore: await createDiskMediaStore(config.mediaDirectory),
  });
  await server.startWorkers();
  await server.listen();

  async function stopServer() {
    await server.close();
    await pool.end();
  }
  process.once('SIGINT', stopServer);
  process.once('SIGTERM', stopServer);
}

main().catch(exitOnError);
