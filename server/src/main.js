import { createDiskMediaStore } from './adapters/diskMediaStore.js';
import { createGorushPushSender } from './adapters/gorushPushSender.js';
import { createSmtpMailer } from './adapters/smtpMailer.js';
import { systemClock } from './adapters/systemClock.js';
import { readConfig } from './config.js';
import { createServer } from './createServer.js';
import { migrateDatabase } from './db/migrate.js';
import { connectPool } from './db/pool.js';
import { exitOnError } from './errors.js';

async function createMediaStore({ s3, mediaDirectory }) {
  if (!s3) {
    return createDiskMediaStore(mediaDirectory);
  }
  // Imported on demand, so that a server on disk storage does not hold the AWS SDK in memory.
  const { createS3MediaStore } = await import('./adapters/s3MediaStore.js');
  return createS3MediaStore(s3);
}

async function main() {
  const config = readConfig(process.env);
  const pool = await connectPool(config);
  await migrateDatabase(config.databaseUrl);

  const server = await createServer({
    config,
    pool,
    clock: systemClock,
    mailer: createSmtpMailer(config),
    pushSender: config.pushGatewayUrl ? createGorushPushSender(config) : null,
    mediaStore: await createMediaStore(config),
  });
  if (!config.pushGatewayUrl) {
    server.context.logger.warn('PUSH_GATEWAY_URL is not set: notifications appear only in the app');
  }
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
