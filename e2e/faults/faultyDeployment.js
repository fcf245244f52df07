import { findFreePort } from '@stoopside/dev/server/ports';
import { startNetworkProxy } from '@stoopside/dev/testing/networkProxy';
import { startProductionServer } from '@stoopside/dev/testing/productionServer';

const APPLICATION_NAME = 'stoopside_fault_run';

/** Starts the production server on the database of `setupServer`. Its SMTP server and gateway are down. */
export async function startFaultyDeployment(setupServer) {
  const { config, pool } = setupServer.context;
  const gatewayPort = await findFreePort();
  const variables = {
    DATABASE_URL: config.databaseUrl,
    PGAPPNAME: APPLICATION_NAME,
    MEDIA_DIRECTORY: config.mediaDirectory,
    PUBLIC_URL: config.publicUrl,
    PORT: await findFreePort(),
    SMTP_URL: `smtp://127.0.0.1:${await findFreePort()}`,
    PUSH_GATEWAY_URL: `http://127.0.0.1:${gatewayPort}`,
  };
  let server = await startProductionServer(variables);
  const proxy = await startNetworkProxy(server.port);

  const faults = {
    async serverKills() {
      await server.stop('SIGKILL');
      server = await startProductionServer(variables);
    },
    async databaseDisconnections() {
      await pool.query(
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND application_name = $1`,
        [APPLICATION_NAME],
      );
    },
    socketCuts() {
      proxy.disconnect();
      proxy.reconnect();
    },
  };
  const faultNames = Object.keys(faults);
  const faultCounts = Object.fromEntries(faultNames.map((name) => [name, 0]));
  let faultIndex = 0;

  return {
    url: proxy.url,
    gatewayPort,
    faultCounts,
    async injectNextFault() {
      if (!server.isRunning()) {
        throw new Error(`The server exited by itself before fault ${faultIndex}`);
      }
      const faultName = faultNames[faultIndex % faultNames.length];
      faultIndex += 1;
      faultCounts[faultName] += 1;
      await faults[faultName]();
    },
    close: () => Promise.all([server.stop('SIGKILL'), proxy.close()]),
  };
}
